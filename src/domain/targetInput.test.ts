import {createTargetInput, parseTargetInput} from './targetInput';

function parseEdits(target, edits, unitSystem = 'metric') {
  return parseTargetInput({...createTargetInput(target, unitSystem), ...edits}, target, unitSystem);
}

test('adds minutes and seconds', () => {
  expect(parseEdits({sets: 1, seconds: 30}, {minutes: '2'}).target).toEqual({
    sets: 1,
    seconds: 150,
  });
});

test('removes the weight when its field is emptied', () => {
  expect(parseEdits({sets: 3, reps: 5, weightKg: 60}, {weightKg: ''}).target).toEqual({
    sets: 3,
    reps: 5,
  });
});

test('keeps a weight that was not edited in other units', () => {
  expect(
    parseEdits({sets: 3, reps: 5, weightKg: 12.5}, {reps: '6'}, 'imperial').target.weightKg,
  ).toBe(12.5);
});

test.each([
  ['sets', '0', 'tooLow'],
  ['sets', '51', 'tooHigh'],
  ['reps', '8.5', 'notInteger'],
  ['weightKg', 'abc', 'notNumber'],
])('rejects %s "%s" as %s', (field, text, reason) => {
  expect(parseEdits({sets: 3, reps: 5}, {[field]: text})).toMatchObject({
    errors: {[field]: {reason}},
  });
});
