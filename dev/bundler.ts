import { fork, type ChildProcess } from 'node:child_process';
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const { resolve } = createRequire(import.meta.url);

export const DEV_APP_FOLDER = path.join(import.meta.dirname, 'app');

/** Runs an Expo command on the development app, without any call to Expo's services. */
export function runExpo(...args: string[]): ChildProcess {
  cpSync(resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), path.join(DEV_APP_FOLDER, 'public/canvaskit.wasm'));
  return fork(resolve('expo/bin/cli'), args, {
    cwd: DEV_APP_FOLDER,
    execArgv: [],
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
}
