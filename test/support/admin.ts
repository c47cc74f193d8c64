import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT = path.resolve(import.meta.dirname, '../..');

/** Runs `npm run admin` as an operator whose shell is in `cwd`, and gives `{ code, stdout, stderr }`. */
export const runAdmin = (databaseUrl, words, cwd = PROJECT) =>
  promisify(execFile)('npm', ['run', '--silent', '--prefix', PROJECT, 'admin', '--', ...words], {
    cwd,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  }).then(
    (output) => ({ code: 0, ...output }),
    (failure) => failure,
  );
