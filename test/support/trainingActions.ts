import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton, pressCheckbox} from './interactions';

/** Ticks a checkbox and waits until it shows as ticked. */
export async function tickCheckbox(name: string) {
  await pressCheckbox(name);
  await screen.findByRole('checkbox', {name, checked: true});
}

export async function rateEffort(effort: number) {
  const name = new RegExp(`^Effort ${effort}`);
  fireEvent.press(await screen.findByRole('radio', {name}));
  await screen.findByRole('radio', {name, checked: true});
}

export async function openTask(name: string) {
  await pressButton(new RegExp(`^${name}`));
  await screen.findByText(/^Target /);
}

export async function openTaskMenu(name: string) {
  fireEvent(await screen.findByRole('button', {name: new RegExp(`^${name}`)}), 'longPress');
}

export async function addPushUp() {
  await pressButton('Add Task');
  await pressButton('Push-up');
  await screen.findByRole('checkbox', {name: 'Complete Push-up'});
}
