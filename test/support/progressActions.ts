import {fireEvent, screen, waitFor} from '@testing-library/react-native';

/** Opens the Progress tab and waits until its health cards have loaded. */
export async function openProgressTab() {
  fireEvent.press(await screen.findByRole('tab', {name: 'Progress'}));
  await screen.findByRole('heading', {name: 'Weight'});
}

/** Presses the first button named `name`, once there is one. */
export async function pressButton(name: string | RegExp) {
  const [button] = await screen.findAllByRole('button', {name});
  fireEvent.press(button);
}

/** Types into the open entry sheet, by field label, and presses Save. */
export async function submitEntry(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  await pressButton('Save');
}

/** Submits the open entry sheet and waits until it has closed. */
export async function saveEntry(textsByLabel: Record<string, string>) {
  await submitEntry(textsByLabel);
  await waitFor(() => expect(screen.queryAllByLabelText('Save').length).toBe(0));
}
