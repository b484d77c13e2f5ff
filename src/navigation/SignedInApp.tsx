import type {ReactElement} from 'react';
import {BadgeCelebration} from '../components/BadgeCelebration';
import {DockContext} from '../components/BottomBar';
import {RestTimerBar} from '../components/session/RestTimerBar';
import {SheetHost} from '../components/SheetHost';
import {CatalogProvider} from '../hooks/catalog/CatalogProvider';
import {useRefusalToast} from '../hooks/useSessionToasts';
import {useEntitlementRefresh} from '../hooks/entitlement/useEntitlementRefresh';
import {useHealthRefresh} from '../hooks/health/useHealthRefresh';
import {AudioPlayerProvider} from '../hooks/learn/AudioPlayerProvider';
import {useReminderEffects} from '../hooks/reminders/useReminderEffects';
import {MiniPlayer} from '../screens/learn/components/MiniPlayer';
import {useRestAlert} from '../hooks/session/useRestAlert';
import {useRestCancellation} from '../hooks/session/useRestCancellation';
import {PlanContextProvider} from '../hooks/tasks/PlanContextProvider';
import {useUntouchedTaskBackfill} from '../hooks/workouts/useUntouchedTaskBackfill';
import {RootNavigator} from './RootNavigator';

/** Runs the hooks that work in the background on every screen. */
function BackgroundEffects(): null {
  useRefusalToast();
  useEntitlementRefresh();
  useHealthRefresh();
  useReminderEffects();
  useUntouchedTaskBackfill();
  useRestAlert();
  useRestCancellation();
  return null;
}

/** The bars above the tab bar or footer. Each renders null while it has nothing to show. */
const DOCKED_BARS = (
  <>
    <MiniPlayer />
    <RestTimerBar />
  </>
);

/** The app of a user who has a profile: its providers, background effects and screens. */
export function SignedInApp(): ReactElement {
  return (
    <CatalogProvider>
      <PlanContextProvider>
        <DockContext value={DOCKED_BARS}>
          <BackgroundEffects />
          <AudioPlayerProvider>
            <SheetHost>
              <RootNavigator />
            </SheetHost>
            <BadgeCelebration />
          </AudioPlayerProvider>
        </DockContext>
      </PlanContextProvider>
    </CatalogProvider>
  );
}
