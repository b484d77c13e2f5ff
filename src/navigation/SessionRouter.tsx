import type {ReactElement} from 'react';
import {QueryProvider} from '../contexts/QueryProvider';
import {useSignOutCancellation} from '../hooks/reminders/useSignOutCancellation';
import {useSession} from '../hooks/useSession';
import {useSessionEndToast} from '../hooks/useSessionToasts';
import {LaunchScreen} from '../screens/onboarding/LaunchScreen';
import {NavigationRoot, type NavigationRef} from './NavigationRoot';
import {SignedInApp} from './SignedInApp';

/** A returning user's launch evaluates none of the modules that are loaded with `require` here. */
function renderFlow(status: 'signedOut' | 'downloading' | 'needsProfile' | 'ready'): ReactElement {
  switch (status) {
    case 'signedOut': {
      const {SignedOutNavigator} = require('../screens/onboarding/SignedOutNavigator');
      return <SignedOutNavigator />;
    }
    case 'downloading': {
      const {FirstDownloadScreen} = require('../screens/account/FirstDownloadScreen');
      return <FirstDownloadScreen />;
    }
    case 'needsProfile': {
      const {ProfileSetupNavigator} = require('../screens/onboarding/ProfileSetupNavigator');
      return <ProfileSetupNavigator />;
    }
    case 'ready':
      return <SignedInApp />;
  }
}

/** Shows the part of the app that the session's status calls for. */
export function SessionRouter({navigationRef}: {navigationRef?: NavigationRef}): ReactElement {
  const {status, user, retry} = useSession();
  useSignOutCancellation();
  useSessionEndToast();
  if (status === 'loading' || status === 'failed') {
    return <LaunchScreen onRetry={status === 'failed' ? retry : undefined} />;
  }
  const flow = (
    <NavigationRoot key={status} navigationRef={navigationRef}>
      {renderFlow(status)}
    </NavigationRoot>
  );
  return user ? (
    <QueryProvider key={user.uid} uid={user.uid}>
      {flow}
    </QueryProvider>
  ) : (
    flow
  );
}
