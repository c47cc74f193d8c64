import type { Sql } from '../ports/database.port';

export async function ping(sql: Sql): Promise<void> {
  await sql.query('SELECT');
}
