import { createAccountPorts } from './adapters/account-ports';
import { configuredServerUrl, createServerPorts, pageOrigin } from './adapters/server-ports';
import { createPushPorts } from './adapters/push-ports';
import { registerApp } from './register-app';

const serverUrl = configuredServerUrl() ?? pageOrigin();
if (!serverUrl) throw new Error('Set API_URL to the address of the Tidebell server when building for a phone.');

registerApp({ ...createServerPorts(serverUrl), ...createPushPorts(), ...createAccountPorts(serverUrl) });
