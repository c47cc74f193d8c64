import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { installPorts, type AppPorts } from './ports';

const routes = require.context('./app');

function Root() {
  return <ExpoRoot context={routes} />;
}

/** Starts the app. Entry points differ only in the ports that they hand in. */
export function registerApp(ports: AppPorts): void {
  installPorts(ports);
  void preventAutoHideAsync();
  registerRootComponent(Root);
}
