import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from './components/common';
import { ErrorBoundary } from './components/ErrorBoundary';
import { FatalError } from './components/FatalError';
import { ConfirmationProvider } from './context/ConfirmationContext';
import { ServicesProvider, useServices } from './context/ServicesContext';
import { ThemeProvider } from './context/ThemeContext';
import { useSetting } from './hooks/useSetting';
import { useStyles } from './hooks/useStyles';
import { createI18n } from './i18n/createI18n';
import { RootNavigator } from './navigation/RootNavigator';
import { createServices } from './services/createServices';
import { showErrorToast } from './utils/toast';

/** The whole app. An entry point supplies the `adapters` and the safe-area context. */
export function App({ adapters }) {
  const [i18n] = useState(() => createI18n(adapters.device));
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider appearance="system">
        <RootView>
          <ErrorBoundary>
            <ServicesLoader adapters={adapters} i18n={i18n} />
          </ErrorBoundary>
        </RootView>
      </ThemeProvider>
    </I18nextProvider>
  );
}

function RootView({ children }) {
  const styles = useStyles(createStyles);
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function ServicesLoader({ adapters, i18n }) {
  const [services, setServices] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) {
      createServices(adapters, { i18n, showError: showErrorToast }).then(
        setServices,
        () => setHasFailed(true),
      );
    }
  }, [adapters, i18n, hasFailed]);

  if (hasFailed) {
    return <FatalError onRetry={() => setHasFailed(false)} />;
  }
  return (
    services && (
      <ServicesProvider services={services}>
        <ThemedApp />
      </ServicesProvider>
    )
  );
}

function ThemedApp() {
  const { device } = useServices();
  const [appearance] = useSetting('appearance');
  useEffect(() => {
    device.setAppearance(appearance);
  }, [device, appearance]);
  return (
    <ThemeProvider appearance={appearance}>
      <ConfirmationProvider>
        <RootNavigator />
      </ConfirmationProvider>
      <ToastHost />
    </ThemeProvider>
  );
}

const createStyles = colors =>
  StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
