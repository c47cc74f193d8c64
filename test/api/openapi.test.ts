import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { OPENAPI_FILE, renderOpenApi } from '../../scripts/openapi';

test('the OpenAPI description is what `npm run docs` writes', async () => {
  expect(await readFile(OPENAPI_FILE, 'utf8')).toBe(await renderOpenApi());
});
