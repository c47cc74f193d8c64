import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DEV_LOGINS, DEV_PASSWORD } from '../dev/server/logins';
import { SIMULATION_SOURCE } from '../dev/server/simulation';

const BUNDLES = {
  server: 'packages/server/dist',
  web: 'packages/mobile/dist/web/_expo/static/js/web',
  iOS: 'packages/mobile/dist/native/_expo/static/js/ios',
  Android: 'packages/mobile/dist/native/_expo/static/js/android',
};

/** Text that survives minifying. The import rules keep dev/ out of the source; this looks at what was built. */
const STAND_IN_MARKS = [
  DEV_PASSWORD,
  SIMULATION_SOURCE,
  'stands in for',
  'dev.push',
  'dev.store',
  'dev-receipt',
  ...DEV_LOGINS.map(({ email }) => email),
];
const PRODUCT_MARK = '/alert-events';

for (const [name, folder] of Object.entries(BUNDLES)) {
  const code = readdirSync(folder)
    .filter((file) => file.endsWith('.js'))
    .map((file) => readFileSync(path.join(folder, file), 'utf8'))
    .join('\n');
  if (!code.includes(PRODUCT_MARK)) throw new Error(`The ${name} bundle is missing from ${folder}`);
  const found = STAND_IN_MARKS.filter((mark) => code.includes(mark));
  if (found.length > 0) throw new Error(`The ${name} bundle holds a stand-in: ${found.join(', ')}`);
  console.log(`The ${name} bundle (${(code.length / 1e6).toFixed(1)} MB) holds no stand-in`);
}
