import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton} from './progressActions';

/** Opens the Coach tab for the first time and agrees to the disclaimer. */
export async function openChat() {
  fireEvent.press(await screen.findByRole('tab', {name: 'Coach'}));
  await pressButton('Agree and start');
  await screen.findByLabelText('Ask your coach');
}

export async function sendMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Ask your coach'), text);
  fireEvent.press(await screen.findByRole('button', {name: 'Send', disabled: false}));
}
