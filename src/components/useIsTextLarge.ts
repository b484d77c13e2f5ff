import {useWindowDimensions} from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** Returns true if text is so large that rows should stack their parts or drop their pictures. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
