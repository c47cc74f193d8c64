import { connect } from '@tidebell/server/db/pool';

/** The PostgreSQL server on which development, tests and benchmarks make databases of their own. */
const serverUrl = process.env.DATABASE_URL || 'postgres://localhost:5432/postgres';

export function databaseUrl(name: string): string {
  const url = new URL(serverUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function run(statement: string, values?: string[]) {
  const client = await connect(serverUrl);
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

async function databaseExists(name: string): Promise<boolean> {
  return (await run('SELECT FROM pg_database WHERE datname = $1', [name])).rowCount === 1;
}

/** Creates the database if it is missing, empty or as a copy of `template`, and gives its address. */
export async function ensureDatabase(name: string, template = 'template0'): Promise<string> {
  if (!(await databaseExists(name))) await run(`CREATE DATABASE "${name}" TEMPLATE "${template}" ENCODING 'UTF8'`);
  return databaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await run(`DROP DATABASE IF EXISTS "${name}" WITH (FORCE)`);
}
