import path from 'node:path';
import express, { Router } from 'express';

/** Serves the exported web app. Any other page address is a route of the app itself. */
export function webAppRouter(folder: string): Router {
  const hashedFiles = (name: string) =>
    express.static(path.join(folder, name), { immutable: true, maxAge: '1y', fallthrough: false });

  return Router()
    .use('/_expo', hashedFiles('_expo'))
    .use('/assets', hashedFiles('assets'))
    .use(express.static(folder))
    .get('/{*page}', (_request, response) => response.sendFile('index.html', { root: folder }));
}
