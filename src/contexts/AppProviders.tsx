import {useState, type ReactElement, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {createI18n} from '../i18n/createI18n';
import type {AppServices} from '../lib/services';
import {ServicesContext} from './ServicesContext';
import {StoredValuesProvider} from './StoredValuesProvider';
import {ThemeProvider} from './ThemeProvider';

/** The providers that do not depend on a user. */
export function AppProviders({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}): ReactElement {
  const [i18n] = useState(createI18n);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <StoredValuesProvider>
              <ThemeProvider>{children}</ThemeProvider>
            </StoredValuesProvider>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
