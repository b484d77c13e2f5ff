import {screen} from '@testing-library/react-native';
import {pressButton, pressEnabledButton, pressTab, typeText} from './interactions';

/** Opens the Coach tab for the first time and agrees to the disclaimer. */
export async function openChat() {
  await pressTab('Coach');
  await pressButton('Agree and start');
  await screen.findByLabelText('Ask your coach');
}

export async function sendMessage(text: string) {
  await typeText('Ask your coach', text);
  await pressEnabledButton('Send');
}
