import {useFonts} from 'expo-font';
import {FONT_FAMILIES} from './typography';

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: require('@expo-google-fonts/rubik/400Regular/Rubik_400Regular.ttf'),
  [FONT_FAMILIES.medium]: require('@expo-google-fonts/rubik/500Medium/Rubik_500Medium.ttf'),
  [FONT_FAMILIES.semiBold]: require('@expo-google-fonts/rubik/600SemiBold/Rubik_600SemiBold.ttf'),
};

/** Returns true once loading has settled. After a failure, text renders in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
