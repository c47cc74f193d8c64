import { configuredServerUrl, createServerPorts, pageOrigin } from '@tidebell/mobile/adapters/server-ports';
import { registerApp } from '@tidebell/mobile/register-app';
import Constants from 'expo-constants';
import { createAccountStandIns } from './account-stand-ins';
import { createPushStandIns } from './push-stand-ins';

/** An app that the bundler serves finds the API beside it. An exported one is served by the API itself. */
function localServerUrl(): string {
  const servedFrom = pageOrigin() ?? `http://${Constants.expoConfig?.hostUri}`;
  return servedFrom.replace(/:8081$/, ':4000');
}

const serverUrl = configuredServerUrl() ?? localServerUrl();

registerApp({ ...createServerPorts(serverUrl), ...createPushStandIns(), ...createAccountStandIns(serverUrl) });
