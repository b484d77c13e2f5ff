import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import {useMemo, type ReactElement, type ReactNode, type Ref} from 'react';
import {useTheme} from '../themes/useTheme';
import type {RootStackParamList} from './types';

export type NavigationRef = Ref<NavigationContainerRef<RootStackParamList>>;

interface NavigationRootProps {
  navigationRef?: NavigationRef;
  children: ReactNode;
}

/** Below it, `useNavigation()` also works outside a screen, where it returns the root's ref. */
export function NavigationRoot({navigationRef, children}: NavigationRootProps): ReactElement {
  const {colors, colorScheme} = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return {...baseTheme, colors: {...baseTheme.colors, background: colors.surfaceInset}};
  }, [colors, colorScheme]);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{enabled: false}}>
      {children}
    </NavigationContainer>
  );
}
