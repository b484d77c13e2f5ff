import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {collection, getDocs} from 'firebase/firestore/lite';
import {getOwnerFirestore} from '../../../dev/seed/accounts';
import {openChat, sendMessage} from '../../../test/support/coachActions';
import {pressButton} from '../../../test/support/interactions';
import {renderSignedInApp} from '../../../test/support/renderApp';
import {tickCheckbox} from '../../../test/support/trainingActions';
import {createSquatSeed} from '../../../test/support/trainingSeeds';

async function renderChat() {
  const app = await renderSignedInApp({...createSquatSeed(), isPro: true});
  await openChat();
  return app;
}

async function readMessages(app) {
  const chat = collection(getOwnerFirestore(), 'users', app.account.uid, 'chatMessages');
  return (await getDocs(chat)).docs.map(snapshot => snapshot.data());
}

function openTab(name) {
  fireEvent.press(screen.getByRole('tab', {name}));
}

async function requestSwap() {
  await sendMessage('Swap Back squat for Goblet squat');
  await screen.findByText('Replaces Back squat 3 × 5 · 60 kg');
}

test('shows the disclaimer and the engine before the first message', async () => {
  await renderSignedInApp({isPro: true});

  openTab('Coach');

  expect(await screen.findByText('Not medical advice')).toBeOnTheScreen();
  expect(screen.getByText('Rule-based coach')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Ask your coach')).toBeNull();
});

test('applies a proposal to Today, and undoes it', async () => {
  await renderChat();
  await requestSwap();

  await pressButton('Apply');
  await screen.findByText('Applied');
  openTab('Today');
  await screen.findByRole('checkbox', {name: 'Complete Goblet squat'});
  openTab('Coach');
  await pressButton('Undo');
  await screen.findByRole('button', {name: 'Apply'});
  openTab('Today');

  expect(await screen.findByRole('checkbox', {name: 'Complete Back squat'})).toBeOnTheScreen();
});

test('says that the plan has changed once the task of a proposal is done', async () => {
  await renderChat();
  await requestSwap();

  openTab('Today');
  await tickCheckbox('Complete Back squat');
  openTab('Coach');

  expect(await screen.findByText(/^Your plan has changed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Apply'})).toBeNull();
});

test('stores a dismissal and a report on the server', async () => {
  const app = await renderChat();
  await requestSwap();

  await pressButton('Dismiss');
  await pressButton('Report this reply');
  await pressButton('Send report');

  await waitFor(async () =>
    expect((await readMessages(app))[1]).toMatchObject({
      proposalStatus: 'dismissed',
      isReported: true,
    }),
  );
});

test('retries a failed message with the same id', async () => {
  const app = await renderChat();
  const stopFailing = app.device.interceptRequests(({url}) =>
    url.endsWith('/coachReply')
      ? Promise.reject(new TypeError('Network request failed'))
      : undefined,
  );
  await sendMessage('hype me up');
  await screen.findByText(/^Couldn't reach your coach/);
  stopFailing();

  await pressButton('Try again');

  await screen.findByText(/Next up is Full body today/);
  const requests = app.device.requests.filter(({url}) => url.endsWith('/coachReply'));
  const [firstId, secondId] = requests.map(({body}) => JSON.parse(body).data.messageId);
  expect(secondId).toBe(firstId);
  expect(screen.getAllByText('hype me up')).toHaveLength(1);
});

test('keeps the draft and disables Send while offline', async () => {
  const app = await renderChat();
  fireEvent.changeText(screen.getByLabelText('Ask your coach'), 'Squat tips?');

  await app.setOnline(false);

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  expect(screen.getByLabelText('Ask your coach')).toHaveDisplayValue('Squat tips?');
});

// On a phone, `numberOfLines` is a maximum, and without it the input grows up to its `maxHeight`.
test('does not limit the line count of a short multi-line draft', async () => {
  await renderChat();

  fireEvent.changeText(screen.getByLabelText('Ask your coach'), 'Squat\nBench');

  expect(screen.getByLabelText('Ask your coach').props.numberOfLines).toBeUndefined();
});

test('keeps a draft of over 2,000 characters and disables Send', async () => {
  await renderChat();

  fireEvent.changeText(screen.getByLabelText('Ask your coach'), 'a'.repeat(2001));

  expect(await screen.findByText('Too long: 2,001 of 2,000 characters')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

test('opens with the review of the latest workout, and answers a question about it', async () => {
  await renderSignedInApp({...createSquatSeed(), isPro: true});
  await tickCheckbox('Complete Back squat');
  await openChat();

  await pressButton('Ask about it');

  expect(await screen.findByText(/^After Full body.*Back squat: 3 × 5 · 60 kg/s)).toBeOnTheScreen();
});
