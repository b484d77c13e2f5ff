import {act, render, screen} from '@testing-library/react-native';
import {DOUBLE_TAP_INTERVAL_MS, DoubleTapGuard} from './DoubleTapGuard';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('covers its parent only for the interval of a double tap', () => {
  render(<DoubleTapGuard />);

  act(() => jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS - 1));
  expect(screen.toJSON()).not.toBeNull();

  act(() => jest.advanceTimersByTime(1));
  expect(screen.toJSON()).toBeNull();
});
