import {act} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

const DEFAULT_SWIPE_DISTANCE = 240;

/** Performs a horizontal drag on the pan gesture that was built with `.withTestId(testId)`. */
export async function fireSwipe(
  testId: string,
  direction: 'left' | 'right',
  distance = DEFAULT_SWIPE_DISTANCE,
) {
  const translationX = direction === 'right' ? distance : -distance;
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), [
      {state: State.BEGAN, translationX: 0},
      {state: State.ACTIVE, translationX: 0},
      {state: State.ACTIVE, translationX},
      {state: State.END, translationX},
    ]);
  });
}
