import {screen, waitFor} from '@testing-library/react-native';
import {pressButton} from './interactions';
import {TEST_DATE} from './records';
import type {TestApp} from './TestApp';
import {TestDevice} from './TestDevice';

/** Returns a device whose date is `TEST_DATE`, a Thursday. */
export function createThursdayDevice() {
  return new TestDevice({today: TEST_DATE});
}

export async function openSegment(app: TestApp, segment: 'mine' | 'library' | 'programs') {
  await app.navigate('Tabs', {screen: 'Workouts', params: {segment}});
}

export async function openToday(app: TestApp) {
  await app.navigate('Tabs', {screen: 'Today'});
}

/** Adds one of the picker's suggestions to the open workout editor. */
export async function addExercise(name: string) {
  await pressButton('Add exercise');
  await screen.findByText('Suggested');
  await pressButton(new RegExp(`^${name}`));
  await screen.findByRole('button', {name: `Reorder ${name}`});
}

export async function saveWorkout(app: TestApp) {
  await pressButton('Save workout');
  await waitFor(() => expect(app.getRouteName()).not.toBe('WorkoutEditor'));
}

/** Presses a button of the open sheet, and waits until the sheet has closed. */
export async function submitSheet(name: string) {
  await pressButton(name);
  await waitFor(() => expect(screen.queryAllByLabelText(name)).toHaveLength(0));
}
