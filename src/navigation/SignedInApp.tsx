import type {ReactElement} from 'react';
import {DockContext} from '../components/Dock';
import {SheetHost} from '../components/SheetHost';
import {useRefusalToast} from '../hooks/useSessionToasts';
import {RootNavigator} from './RootNavigator';

/** Runs the hooks that work in the background on every screen. */
function BackgroundEffects(): null {
  useRefusalToast();
  return null;
}

/** The bars above the tab bar or footer. Each renders null while it has nothing to show. */
const DOCKED_BARS = <></>;

/** The app of a user who has a profile: its providers, background effects and screens. */
export function SignedInApp(): ReactElement {
  return (
    <DockContext value={DOCKED_BARS}>
      <BackgroundEffects />
      <SheetHost>
        <RootNavigator />
      </SheetHost>
    </DockContext>
  );
}
