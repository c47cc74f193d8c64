import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listFiles } from '@tidebell/server/services/import/files';
import { importFiles } from '@tidebell/server/services/import/import-files';
import { importService } from '@tidebell/server/services/import/import.service';
import { REFERENCE_IMPORTERS } from '@tidebell/server/services/import/reference-importers';
import { afterAll } from 'vitest';
import { startTestServer } from '../../support/server';

/** A test server, with a scratch folder for the files that it imports. */
export async function startImportServer() {
  const server = await startTestServer();
  const scratch = await mkdtemp(path.join(tmpdir(), 'tidebell-import-'));
  afterAll(() => Promise.all([server.stop(), rm(scratch, { recursive: true })]));

  /** Writes `{ name: lines or bytes }` into a new folder. */
  async function folderOf(files) {
    const folder = await mkdtemp(path.join(scratch, 'files-'));
    for (const name of Object.keys(files)) {
      const file = path.join(folder, name);
      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(file, Array.isArray(files[name]) ? files[name].join('\n') : files[name]);
    }
    return folder;
  }

  async function importFile(kind, content, { name = 'export.csv', ...options }: Record<string, unknown> = {}) {
    const folder = await folderOf({ [String(name)]: content });
    const files = await listFiles(path.join(folder, String(name)));
    let outcome;
    const keep = (reported) => (outcome = reported);
    if (kind === 'candles') await importService(server.context).run({ files, options }, keep);
    else await importFiles(server.context, REFERENCE_IMPORTERS[kind], { files, options }, keep);
    return { ...outcome, reasons: Object.fromEntries(outcome.notes.map(({ reason, rows }) => [reason, rows])) };
  }

  async function candlesOf(symbol, interval = 'day') {
    const candles = await server.guest.data('get', `/candles?symbol=${symbol}&interval=${interval}`);
    return candles.map(({ ts, open, high, low, close, volume }) => [new Date(ts), open, high, low, close, volume]);
  }

  return { server, folderOf, importFile, candlesOf };
}
