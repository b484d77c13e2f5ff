import {fireEvent, screen} from '@testing-library/react-native';

type Name = string | RegExp;

/** Presses the first button named `name`, once there is one. */
export async function pressButton(name: Name) {
  const [button] = await screen.findAllByRole('button', {name});
  fireEvent.press(button);
}

/** A dialog's button is rendered after the row that opened it, and may have the same name. */
export async function pressLastButton(name: Name, queries = screen) {
  const buttons = await queries.findAllByRole('button', {name});
  fireEvent.press(buttons.at(-1)!);
}

/** Presses the only button named `name`, once it is enabled. */
export async function pressEnabledButton(name: Name) {
  fireEvent.press(await screen.findByRole('button', {name, disabled: false}));
}

export async function pressTab(name: Name) {
  fireEvent.press(await screen.findByRole('tab', {name}));
}

export async function pressCheckbox(name: Name) {
  fireEvent.press(await screen.findByRole('checkbox', {name}));
}

export async function typeText(label: string, text: string, queries = screen) {
  fireEvent.changeText(await queries.findByLabelText(label), text);
}
