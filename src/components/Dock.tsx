import {useIsFocused} from '@react-navigation/native';
import {createContext, useContext, type ReactNode} from 'react';

/** The bars that follow the user across screens, such as the rest timer. */
export const DockContext = createContext<ReactNode>(null);

/** Renders the bars above the tab bar or footer of the focused screen. */
export function Dock(): ReactNode {
  const bars = useContext(DockContext);
  return useIsFocused() ? bars : null;
}
