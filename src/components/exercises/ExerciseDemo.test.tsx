import {useIsFocused} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Image} from 'expo-image';
import {useReducedMotion} from 'react-native-reanimated';
import {createExercise} from '../../../test/support/records';
import {TestDevice} from '../../../test/support/TestDevice';
import {AppProviders} from '../../contexts/AppProviders';
import {ExerciseDemo} from './ExerciseDemo';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));
jest.mock('react-native-video', () => 'Video');

const VIDEO_URL = 'https://media.example.com/push_up.mp4?alt=media';

async function renderDemo(overrides = {}) {
  render(
    <AppProviders services={new TestDevice()}>
      <ExerciseDemo exercise={createExercise(overrides)} />
    </AppProviders>,
  );
  await screen.findByText('Chest');
}

function getImageProps() {
  return screen.UNSAFE_getByType(Image).props;
}

beforeEach(() => {
  jest.mocked(useIsFocused).mockReturnValue(true);
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

test('plays the bundled animation', async () => {
  await renderDemo();

  expect(getImageProps().autoplay).toBe(true);
});

test('stops the animation while its screen is not focused', async () => {
  jest.mocked(useIsFocused).mockReturnValue(false);

  await renderDemo();

  expect(getImageProps().autoplay).toBe(false);
});

test('waits for a tap on Play under reduced motion', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  await renderDemo();
  expect(getImageProps().autoplay).toBe(false);

  fireEvent.press(screen.getByLabelText('Play demonstration'));

  expect(getImageProps().autoplay).toBe(true);
});

test('shows the muscle map for an exercise with no demonstration', async () => {
  await renderDemo({id: 'added_by_an_editor'});

  expect(screen.getByLabelText('Muscles worked: Chest')).toBeOnTheScreen();
});

test('shows the muscle map if the only demonstration fails to load', async () => {
  await renderDemo({id: 'added_by_an_editor', mediaUrl: 'https://media.example.com/missing.webp'});

  act(() => getImageProps().onError());

  expect(screen.getByLabelText('Muscles worked: Chest')).toBeOnTheScreen();
});

test('plays a video muted and without taking the audio focus', async () => {
  await renderDemo({mediaUrl: VIDEO_URL});

  expect(screen.UNSAFE_getByType('Video').props).toMatchObject({
    source: {uri: VIDEO_URL},
    paused: false,
    muted: true,
    disableFocus: true,
    mixWithOthers: 'mix',
  });
});

test('unmounts the video while its screen is not focused', async () => {
  jest.mocked(useIsFocused).mockReturnValue(false);

  await renderDemo({mediaUrl: VIDEO_URL});

  expect(screen.UNSAFE_queryByType('Video')).toBeNull();
});

test('falls back to the bundled animation if the video fails to load', async () => {
  await renderDemo({mediaUrl: VIDEO_URL});

  act(() => screen.UNSAFE_getByType('Video').props.onError());

  expect(getImageProps().autoplay).toBe(true);
});
