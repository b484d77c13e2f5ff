import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useContext, useDeferredValue, type PropsWithChildren, type ReactElement} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {CrashNotice} from '../components/CrashNotice';
import {ScreenBodyScheduler} from '../components/ScreenBody';
import {CurrentPlanContext} from '../hooks/tasks/usePlanContext';

function ScreenCrashNotice(props: FallbackProps): ReactElement {
  const navigation = useNavigation();
  return <CrashNotice {...props} onBack={navigation.canGoBack() ? navigation.goBack : undefined} />;
}

/** An unfocused screen follows a write in a deferred render, after the focused screen has updated. */
function ScreenPlanContextProvider({children}: PropsWithChildren): ReactElement {
  const context = useContext(CurrentPlanContext);
  const deferredContext = useDeferredValue(context);
  const isFocused = useIsFocused();
  return (
    <CurrentPlanContext value={isFocused ? context : deferredContext}>
      {children}
    </CurrentPlanContext>
  );
}

interface LayoutProps {
  children: ReactElement;
}

/** Confines a render error to its screen, so that the rest of the app stays usable. */
export function renderLaunchLayout({children}: LayoutProps): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={ScreenCrashNotice}>
      <ScreenPlanContextProvider>{children}</ScreenPlanContextProvider>
    </ErrorBoundary>
  );
}

/** As `renderLaunchLayout`, for a screen that the user opens: its body follows its header. */
export function renderScreenLayout({children}: LayoutProps): ReactElement {
  return renderLaunchLayout({children: <ScreenBodyScheduler>{children}</ScreenBodyScheduler>});
}
