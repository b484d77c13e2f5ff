import {NavigationRouteContext, useIsFocused} from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View, type ViewProps} from 'react-native';
import {BottomBarHeightContext} from './ToastHost';
import {useIsKeyboardVisible} from './useIsKeyboardVisible';

/** The bars that follow the user across screens, such as the rest timer. */
export const DockContext = createContext<ReactNode>(null);

/** The footer or tab bar of a screen. It shows the docked bars, and keeps toasts above itself. */
export function BottomBar({children, ...viewProps}: ViewProps): ReactElement {
  const route = useContext(NavigationRouteContext);
  const [height, setHeight] = useState(0);
  return (
    <View {...viewProps} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {route && <Dock bottomBarHeight={height} />}
      {children}
    </View>
  );
}

function Dock({bottomBarHeight}: {bottomBarHeight: number}): ReactNode {
  const bars = useContext(DockContext);
  const setBottomBarHeight = useContext(BottomBarHeightContext);
  const isFocused = useIsFocused();
  const isKeyboardVisible = useIsKeyboardVisible();
  useEffect(() => {
    if (isFocused) {
      setBottomBarHeight?.(bottomBarHeight);
    }
  }, [isFocused, bottomBarHeight, setBottomBarHeight]);
  return isFocused && !isKeyboardVisible ? bars : null;
}
