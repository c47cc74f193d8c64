import path from 'node:path';

// This file runs from src/ in development and from dist/ once built: one level below the package either way.
const packageRoot = path.join(import.meta.dirname, '..');

export const MIGRATIONS_FOLDER = path.join(packageRoot, 'migrations');
export const WEB_APP_FOLDER = path.join(packageRoot, '../mobile/dist/web');
