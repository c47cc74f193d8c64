import { once } from 'node:events';
import { runExpo } from '../../../dev/bundler';
import { createTestDatabase } from '../../support/server';
import { EXPORT_FOLDER, seedTemplate } from './simulated-server';

export async function exportDevApp() {
  const [status] = await once(runExpo('export', '--platform', 'web', '--output-dir', EXPORT_FOLDER), 'exit');
  if (status !== 0) throw new Error('The development app did not export');
}

/**
 * Exports the app and seeds a database, once for the whole run. While writing a test, both can be skipped:
 * BUNDLER_URL names a running bundler, and TEMPLATE_DATABASE a database that is already seeded.
 */
export default async function globalSetup() {
  const template = process.env.TEMPLATE_DATABASE ? undefined : await createTestDatabase();
  process.env.TEMPLATE_DATABASE ??= template.name;
  await Promise.all([process.env.BUNDLER_URL || exportDevApp(), template && seedTemplate(template.url)]);
  return () => template?.drop();
}
