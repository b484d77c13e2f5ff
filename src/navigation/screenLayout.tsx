import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {CrashNotice} from '../components/CrashNotice';

function ScreenCrashNotice(props: FallbackProps): ReactElement {
  const navigation = useNavigation();
  return <CrashNotice {...props} onBack={navigation.canGoBack() ? navigation.goBack : undefined} />;
}

/** Confines a render error to its screen, so that the rest of the app stays usable. */
export function renderScreenLayout({children}: {children: ReactElement}): ReactElement {
  return <ErrorBoundary FallbackComponent={ScreenCrashNotice}>{children}</ErrorBoundary>;
}
