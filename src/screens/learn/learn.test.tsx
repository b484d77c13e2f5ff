import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton} from '../../../test/support/interactions';
import {renderOfflineApp, renderSignedInApp} from '../../../test/support/renderApp';

const TITLE = 'Why rest days make you stronger';

async function openLearn() {
  const app = await renderSignedInApp({isPro: true});
  await app.navigate('Learn');
  await screen.findByText(TITLE);
  return app;
}

async function openArticle() {
  const app = await openLearn();
  fireEvent.press(screen.getByText(TITLE));
  await screen.findByText('Computer voice');
  return app;
}

async function playUntil(currentTime: number) {
  await pressButton('Play');
  emitPlayerEvent('onProgress', {currentTime});
  await screen.findByText(`0:${currentTime}`);
}

function emitPlayerEvent(eventName: string, data?: object) {
  fireEvent(screen.getByTestId('audioOutput'), eventName, data);
}

test('filters the articles by topic', async () => {
  await openLearn();

  fireEvent.press(screen.getByRole('radio', {name: 'Nutrition'}));

  expect(await screen.findByText('How much protein do you need?')).toBeOnTheScreen();
  expect(screen.queryByText(TITLE)).toBeNull();
});

test('asks for a connection when no article was ever downloaded', async () => {
  const app = await renderOfflineApp({isPro: true});

  await app.navigate('Learn');

  expect(await screen.findByText(/Connect once to download/)).toBeOnTheScreen();
});

test('keeps an article readable offline and disables its audio', async () => {
  const app = await openArticle();

  await app.setOnline(false);

  expect(screen.getByText(/^Training is the signal/)).toBeOnTheScreen();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Play'})).toBeDisabled();
});

test('creates the native player, with background playback, only after Play', async () => {
  await openArticle();
  expect(screen.queryByTestId('audioOutput')).toBeNull();

  await pressButton('Play');

  expect(screen.getByTestId('audioOutput').props).toMatchObject({
    playInBackground: true,
    showNotificationControls: true,
  });
});

test('follows a pause from the lock screen', async () => {
  await openArticle();
  await playUntil(12);
  emitPlayerEvent('onBuffer', {isBuffering: false});

  emitPlayerEvent('onPlaybackStateChanged', {isPlaying: false});

  expect(await screen.findByRole('button', {name: 'Play'})).toBeOnTheScreen();
});

test('resumes from the saved position after a restart', async () => {
  const app = await openArticle();
  await playUntil(42);

  await app.restart();
  await app.waitForTabs();
  await app.navigate('Article', {articleId: 'rest_days'});
  await screen.findByText('0:42');
  await pressButton('Play');

  expect(screen.getByTestId('audioOutput').props.src.startPosition).toBe(42_000);
});

test('retries from the same position after a playback error', async () => {
  await openArticle();
  await playUntil(20);
  emitPlayerEvent('onError', {error: {}});
  await screen.findByText("Couldn't play. Try again.");

  await pressButton('Play');

  expect(screen.getByTestId('audioOutput').props.src.startPosition).toBe(20_000);
});

test('returns to the start when the audio ends', async () => {
  await openArticle();
  await playUntil(59);

  emitPlayerEvent('onEnd');

  expect(await screen.findByText('0:00')).toBeOnTheScreen();
});
