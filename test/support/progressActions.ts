import {screen, waitFor} from '@testing-library/react-native';
import {pressButton, pressTab, typeText} from './interactions';

/** Opens the Progress tab and waits until its health cards have loaded. */
export async function openProgressTab() {
  await pressTab('Progress');
  await screen.findByRole('heading', {name: 'Weight'});
}

/** Types into the open entry sheet, by field label, and presses Save. */
export async function submitEntry(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await typeText(label, text);
  }
  await pressButton('Save');
}

/** Submits the open entry sheet and waits until it has closed. */
export async function saveEntry(textsByLabel: Record<string, string>) {
  await submitEntry(textsByLabel);
  await waitFor(() => expect(screen.queryAllByLabelText('Save').length).toBe(0));
}
