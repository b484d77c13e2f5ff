import {NavigationRouteContext, useIsFocused} from '@react-navigation/native';
import {createContext, useContext, type ReactElement, type ReactNode} from 'react';

/** The bars that follow the user across screens, such as the rest timer. */
export const DockContext = createContext<ReactNode>(null);

function FocusedOnly({children}: {children: ReactNode}): ReactNode {
  return useIsFocused() ? children : null;
}

/** Renders the bars above the tab bar or footer of the focused screen. */
export function Dock(): ReactElement | null {
  const bars = useContext(DockContext);
  const route = useContext(NavigationRouteContext);
  return bars && route ? <FocusedOnly>{bars}</FocusedOnly> : null;
}
