import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Stack, usePathname } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useMarketStatuses } from '../../hooks/useMarketStatus';
import { i18n } from '../../i18n';
import { restoreApp, runApp } from '../../lib/lifecycle';
import { queryClient } from '../../lib/query-client';
import { useConnection, useOnline } from '../../store/connection';
import { fontFiles } from '../../theme';
import { AlertsRoot } from '../features/alerts/AlertsRoot';
import { SignInGate } from '../features/auth/SignInGate';
import { CrashBoundary } from '../features/profile/crashes/CrashBoundary';
import { PlanWatch } from '../features/profile/plan/PlanWatch';
import { Overlays } from '../ui/Overlays';
import { Appearance } from './Appearance';
import { BackToMarkets } from './BackToMarkets';

const POLL_MS = 20_000;
const OFFLINE_POLL_MS = 5000;

/** Keeps the markets' status fresh, which also finds out when an unreachable server is back. */
function StatusPoll() {
  useMarketStatuses(useOnline() ? POLL_MS : OFFLINE_POLL_MS);
  return null;
}

function ScreenInFront() {
  const screen = usePathname();
  useEffect(() => useConnection.setState({ screen }), [screen]);
  return null;
}

function useStartUp(): boolean {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [restored, setRestored] = useState(false);
  const ready = restored && (fontsLoaded || fontError !== null);

  useEffect(() => void restoreApp().finally(() => setRestored(true)), []);
  useEffect(() => (restored ? runApp() : undefined), [restored]);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);
  return ready;
}

export function AppRoot() {
  if (!useStartUp()) return null;
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <Appearance>
            <CrashBoundary>
              <Stack screenOptions={{ headerShown: false, orientation: 'portrait_up' }} />
              <SignInGate />
              <BackToMarkets />
              <StatusPoll />
              <ScreenInFront />
              <AlertsRoot />
              <PlanWatch />
              <Overlays />
            </CrashBoundary>
          </Appearance>
        </QueryClientProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
