import { writeFile } from 'node:fs/promises';
import { CATALOGUE_PAGE, renderCataloguePage } from './catalogue-page';

await writeFile(CATALOGUE_PAGE, await renderCataloguePage());
