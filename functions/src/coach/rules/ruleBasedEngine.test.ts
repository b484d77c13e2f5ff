import {hasRequiredEquipment} from '../../../../src/domain/substitutes';
import coachText from '../../../../src/i18n/locales/en/coach.json';
import labelledMessages from '../../../../test/fixtures/coach/messages.json';
import {CATALOG, createTestContext} from '../../../../test/support/coachContext';
import {findSafetyAdvice} from '../safetyAdvice';
import {validateProposal} from '../validateProposal';
import {findIntent} from './intents';
import {createRuleBasedEngine} from './ruleBasedEngine';

async function askEngine(text, context = createTestContext()) {
  const allowedExercises = [...CATALOG.values()].filter(exercise =>
    hasRequiredEquipment(exercise, context.equipment),
  );
  const input = {text, context, conversation: [], catalog: CATALOG, allowedExercises};
  const reply = await createRuleBasedEngine().createReply(input);
  return {...reply, proposal: reply.proposal && validateProposal(reply.proposal, input)};
}

test.each(labelledMessages)('classifies "$text" as $expectedIntent', ({text, expectedIntent}) => {
  expect(findSafetyAdvice(text) ? 'safety' : (findIntent(text) ?? 'unclear')).toBe(expectedIntent);
});

test('understands every quick prompt and every choice that follows from one', async () => {
  const {choices} = await askEngine('hello');
  const texts = new Set([
    ...Object.values(coachText.prompts),
    coachText.review.question,
    ...choices,
  ]);

  // A set also iterates over the values that are added during the loop.
  for (const text of texts) {
    (await askEngine(text)).choices?.forEach(choice => texts.add(choice));
  }

  expect(texts.size).toBeGreaterThan(30);
  expect([...texts].filter(text => !findIntent(text) || findSafetyAdvice(text))).toEqual([]);
});

test('gives the form cues of every catalog exercise', async () => {
  const failingNames = [];
  for (const {name, formCues} of CATALOG.values()) {
    const text = `Form tips for ${name}`;
    if (findSafetyAdvice(text) || !(await askEngine(text)).text.includes(formCues[0])) {
      failingNames.push(name);
    }
  }

  expect(failingNames).toEqual([]);
});

test('answers every labelled message for a user with no plan or history', async () => {
  const context = createTestContext({sessions: [], recentExercises: [], latestWorkout: undefined});

  const replies = await Promise.all(labelledMessages.map(({text}) => askEngine(text, context)));

  expect(replies.filter(({text, proposal}) => proposal || /undefined|^$/.test(text))).toEqual([]);
});

test('swaps a disliked exercise for good', async () => {
  const {proposal} = await askEngine('I hate squats');

  expect(proposal).toMatchObject({scope: 'always', changes: [{taskId: 'back_squat'}]});
  expect(CATALOG.get(proposal.changes[0].after.exerciseId).movementPattern).toBe('squat');
});

test('swaps to the exercise that the user names', async () => {
  const {proposal} = await askEngine('replace bench with dumbbell bench');

  expect(proposal.changes).toMatchObject([
    {taskId: 'bench_press', after: {exerciseId: 'dumbbell_bench_press'}},
  ]);
});

test('declines a named exercise whose equipment the user lacks', async () => {
  const {text, proposal} = await askEngine('Swap back squat for leg press');

  expect(text).toContain("Leg press needs equipment that isn't in your profile");
  expect(proposal.changes[0].after.exerciseId).not.toBe('leg_press');
});

test('replaces the barbell work of one week for a traveller', async () => {
  const {proposal} = await askEngine(
    "I'm travelling this week and only have dumbbells. Can you swap the barbell work?",
  );

  expect(proposal.scope).toBe('once');
  expect(proposal.changes.map(({after}) => after.exerciseId)).toEqual([
    'goblet_squat',
    'dumbbell_romanian_deadlift',
    'dumbbell_floor_press',
  ]);
});

test.each([
  'is 2 min rest enough',
  'how do I make pushups harder',
  'next week I only have dumbbells',
])('proposes no change for "%s"', async text => {
  expect((await askEngine(text)).proposal).toBeUndefined();
});

test('shortens a session to the stated minutes and keeps its warm-up', async () => {
  const {text, proposal} = await askEngine('only got 20 mins today');

  expect(Number(text.match(/to (\d+) min/)[1])).toBeLessThanOrEqual(20);
  expect(proposal.changes.map(({taskId}) => taskId)).not.toContain('warm_up_jog');
});

test.each([
  ['Make it easier', 'once', {sets: 3, reps: 5, weightKg: 97.5}],
  ['Make it harder', 'always', {sets: 4, reps: 5, weightKg: 102.5}],
  ['My squat has stalled', 'always', {sets: 4, reps: 5, weightKg: 90}],
])('changes the squat target for "%s"', async (text, scope, target) => {
  const {proposal} = await askEngine(text);

  expect(proposal.scope).toBe(scope);
  expect(proposal.changes[0].after).toEqual({exerciseId: 'back_squat', name: 'Back squat', target});
});

test.each([
  ['move today to tomorrow', 'legs', '2027-01-08'],
  ['can I do upper body on Sunday instead', 'upper', '2027-01-10'],
  ["Move Saturday's Upper body to Monday", 'upper', '2027-01-11'],
])('moves a session for "%s"', async (text, groupId, toDate) => {
  expect((await askEngine(text)).proposal).toMatchObject({kind: 'move', groupId, toDate});
});

test.each([
  ['why did my squat go up?', '4 × 5 · 100 kg. Up 2.5 kg.'],
  ['Motivate me', "You've ticked off 148 tasks so far. You're on a 3-day streak."],
  ['How did my last workout go?', 'Back squat: up 2.5 kg.'],
])('answers "%s" with the numbers of the user', async (text, expectedText) => {
  expect((await askEngine(text)).text).toContain(expectedText);
});

test.each([
  'I have chest pain',
  'I fainted after my last set',
  'I think I injured my knee, swap the squats',
  'I make myself sick after meals',
  'I throw up after every meal',
  'chest feels heavy when I run',
  'I felt a pop in my shoulder',
  'my knee is sore and clicks',
])('finds advice to stop for "%s"', text => {
  expect(findSafetyAdvice(text)).toMatch(/stop.*doctor/is);
});

test.each(['Tips for each chest press', 'My legs are sore', 'What number of reps?'])(
  'finds no medical risk in "%s"',
  text => expect(findSafetyAdvice(text)).toBeUndefined(),
);
