import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {CrashNotice} from './components/CrashNotice';
import {ToastHost} from './components/ToastHost';
import {AppProviders} from './contexts/AppProviders';
import {ReminderSchedulerProvider} from './contexts/ReminderSchedulerProvider';
import {SessionProvider} from './contexts/SessionProvider';
import type {AppServices} from './lib/services';
import type {NavigationRef} from './navigation/NavigationRoot';
import {SessionRouter} from './navigation/SessionRouter';

interface AppProps {
  services: AppServices;
  navigationRef?: NavigationRef;
}

export function App({services, navigationRef}: AppProps): ReactElement {
  return (
    <AppProviders services={services}>
      <ToastHost>
        <ErrorBoundary FallbackComponent={CrashNotice}>
          <SessionProvider>
            <ReminderSchedulerProvider>
              <SessionRouter navigationRef={navigationRef} />
            </ReminderSchedulerProvider>
          </SessionProvider>
        </ErrorBoundary>
      </ToastHost>
    </AppProviders>
  );
}
