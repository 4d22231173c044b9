import type { ReactElement } from 'react';
import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppFrame } from './src/components/app/AppFrame';
import { useLaunch } from './src/hooks/useLaunch';
import { i18n } from './src/i18n';
import { Navigation } from './src/navigation/Navigation';

export function App(): ReactElement {
  const isReady = useLaunch();
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style='dark' />
        <AppFrame>{isReady && <Navigation />}</AppFrame>
      </SafeAreaProvider>
    </I18nextProvider>
  );
}
