import {screen, waitFor} from '@testing-library/react-native';
import {KeyboardAvoidingView, ScrollView} from 'react-native';
import {pressButton, pressCheckbox, typeText} from '../../../test/support/interactions';
import {renderOfflineApp} from '../../../test/support/renderApp';
import {openTask, tickCheckbox} from '../../../test/support/trainingActions';
import {createSquatSeed, EASY_SQUATS, SQUAT} from '../../../test/support/trainingSeeds';
import * as checkboxModule from '../../components/Checkbox';

async function renderSquat(seed = createSquatSeed()) {
  const app = await renderOfflineApp(seed);
  await openTask('Back squat');
  return app;
}

async function openDoneSingleSetSquat() {
  await renderOfflineApp(createSquatSeed([], {...SQUAT.target, sets: 1}));
  await tickCheckbox('Complete Back squat');
  await openTask('Back squat');
}

function getCheckedStates() {
  return screen
    .getAllByRole('checkbox', {name: /^Set \d done/})
    .map(({props}) => props.accessibilityState.checked);
}

function findAncestor(element, type) {
  return element === null || element.type === type ? element : findAncestor(element.parent, type);
}

test('shows the instructions of the exercise', async () => {
  await renderSquat();

  expect(screen.getByText('Drive back up and breathe out at the top.')).toBeOnTheScreen();
});

describe('logging sets', () => {
  test('keeps two of three ticked sets after the app is terminated', async () => {
    const app = await renderSquat();
    await tickCheckbox('Set 1 done');
    await tickCheckbox('Set 2 done');
    await screen.findByText('2 of 3 sets', {includeHiddenElements: true});

    await app.restart();
    await openTask('Back squat');

    expect(getCheckedStates()).toEqual([true, true, false]);
  });

  test('unticking every set of a done task returns it to planned', async () => {
    await openDoneSingleSetSquat();

    await pressCheckbox('Set 1 done');
    await pressButton('Back');

    expect(
      await screen.findByRole('checkbox', {name: 'Complete Back squat', checked: false}),
    ).toBeOnTheScreen();
  });

  test('ticking the only set of a done task again keeps the task done', async () => {
    await openDoneSingleSetSquat();

    await pressCheckbox('Set 1 done');
    await pressCheckbox('Set 1 done');
    await pressButton('Back');

    expect(
      await screen.findByRole('checkbox', {name: 'Complete Back squat', checked: true}),
    ).toBeOnTheScreen();
  });

  test('Save logs the sets as shown and returns to Today', async () => {
    await renderSquat();
    await typeText('Set 1 weight', '62,5');

    await pressButton('Save');

    expect(await screen.findByText('3 × 5 · 62.5 kg')).toBeOnTheScreen();
  });

  test('Save asks about unticked sets and can leave them out', async () => {
    await renderSquat();
    await tickCheckbox('Set 1 done');

    await pressButton('Save');
    await pressButton('Save only the ticked sets');

    expect(await screen.findByText('1 × 5 · 60 kg')).toBeOnTheScreen();
  });

  test('reads a typed weight as pounds in imperial units', async () => {
    await renderSquat({...createSquatSeed(), profile: {unit: 'imperial'}});
    await typeText('Set 1 weight', '115');

    await pressButton('Save');

    expect(await screen.findByText('3 × 5 · 115 lb')).toBeOnTheScreen();
  });

  test.each([
    ['Set 1 weight', 'abc', 'Enter a number'],
    ['Set 1 reps', '5000', 'Enter 1,000 or less'],
  ])('keeps the text of %s "%s" and shows an inline message', async (label, text, message) => {
    await renderSquat();
    await typeText(label, text);

    await pressCheckbox('Set 1 done');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(getCheckedStates()).toEqual([false, false, false]);
  });

  test('asks before logging more than twice the target weight', async () => {
    await renderSquat();
    await typeText('Set 1 weight', '625');

    await pressCheckbox('Set 1 done');

    expect(await screen.findByText('Was that 625 kg?')).toBeOnTheScreen();
  });

  test('unticks a set that could not be stored', async () => {
    const app = await renderSquat();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    app.device.storage.setWritesFailing(true);

    await pressCheckbox('Set 1 done');

    await screen.findByText(/^Couldn't save that/);
    await waitFor(() => expect(getCheckedStates()).toEqual([false, false, false]));
  });

  test('asks before discarding typed text', async () => {
    await renderSquat();
    await typeText('Set 2 reps', '7');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('ticking a set renders no other set row', async () => {
    const checkbox = jest.spyOn(checkboxModule, 'Checkbox');
    await renderSquat(createSquatSeed(EASY_SQUATS));
    checkbox.mockClear();

    await tickCheckbox('Set 1 done');
    await screen.findByRole('button', {name: 'Skip rest'});

    const labels = checkbox.mock.calls.map(([props]) => props.accessibilityLabel);
    expect(new Set(labels.filter(label => label.startsWith('Set')))).toEqual(
      new Set(['Set 1 done']),
    );
  });
});

describe('around the sets', () => {
  test("shows last time's numbers", async () => {
    await renderSquat(createSquatSeed(EASY_SQUATS));

    expect(screen.getAllByText('60 kg × 5')).toHaveLength(3);
  });

  test('marks the first set that breaks a record', async () => {
    await renderSquat(createSquatSeed(EASY_SQUATS));

    await tickCheckbox('Set 1 done');
    await tickCheckbox('Set 2 done');

    expect(screen.getAllByText('Record')).toHaveLength(1);
  });

  test('shows the plates for the typed weight', async () => {
    await renderSquat();

    await typeText('Set 1 weight', '72.5');

    expect(await screen.findByText('Each side: 25 + 1.25')).toBeOnTheScreen();
  });

  test('adds suggested warm-up sets before the working sets', async () => {
    await renderSquat();

    await pressButton('Add warm-up sets');

    expect(await screen.findByLabelText('Warm-up set 1 weight')).toHaveDisplayValue('20');
  });

  test('changes the kind of an added set', async () => {
    await renderSquat();
    await pressButton('Add set');
    await pressButton('Set 4 options');

    await pressButton('Drop set');

    expect(await screen.findByRole('checkbox', {name: 'Drop set 1 done'})).toBeOnTheScreen();
  });

  test('removes a set', async () => {
    await renderSquat();
    await pressButton('Set 3 options');

    await pressButton('Remove set');

    await waitFor(() => expect(getCheckedStates()).toHaveLength(2));
  });

  test('shows the note from last time', async () => {
    await renderSquat(createSquatSeed([{...SQUAT, daysAgo: 2, note: 'Rack height 7'}]));

    expect(screen.getByText('Rack height 7')).toBeOnTheScreen();
  });
});

describe('with the keyboard open', () => {
  const EIGHT_SETS_SEED = createSquatSeed([], {...SQUAT.target, sets: 8});

  test('the last of eight sets scrolls, and Save stays above the keyboard', async () => {
    await renderSquat(EIGHT_SETS_SEED);
    const saveButton = screen.getByRole('button', {name: 'Save'});

    expect(findAncestor(screen.getByLabelText('Set 8 reps'), ScrollView)).not.toBeNull();
    expect(findAncestor(saveButton, KeyboardAvoidingView).props.behavior).toBe('padding');
    expect(findAncestor(saveButton, ScrollView)).toBeNull();
  });

  test('the first tap reaches a checkbox instead of only closing the keyboard', async () => {
    await renderSquat(EIGHT_SETS_SEED);

    const scrollView = findAncestor(screen.getByRole('checkbox', {name: 'Set 8 done'}), ScrollView);

    expect(scrollView.props.keyboardShouldPersistTaps).toBe('handled');
  });
});
