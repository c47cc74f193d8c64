import { writeFile } from 'node:fs/promises';
import { CATALOGUE_PAGE, renderCataloguePage } from './catalogue-page';
import { OPENAPI_FILE, renderOpenApi } from './openapi';

await writeFile(CATALOGUE_PAGE, await renderCataloguePage());
await writeFile(OPENAPI_FILE, await renderOpenApi());
