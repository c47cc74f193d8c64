import type { CapitalFlow } from '@tidebell/shared';
import type { Sql } from '../../ports/database.port';

type FlowRow = Omit<CapitalFlow, 'mainNetInflow'> & { mainNetInflow: number | null };

/** A day sent again replaces the stored one, so a feed may send running totals. */
export async function upsert(sql: Sql, flows: readonly CapitalFlow[]): Promise<void> {
  await sql.query(
    `INSERT INTO capital_flows (symbol, date, net_inflow, main_net_inflow)
     SELECT DISTINCT ON (1, 2)
       flow->>'symbol', (flow->>'date')::date, (flow->>'netInflow')::float8, (flow->>'mainNetInflow')::float8
     FROM jsonb_array_elements($1) WITH ORDINALITY AS given (flow, position)
     ORDER BY 1, 2, position DESC
     ON CONFLICT (symbol, date) DO UPDATE
       SET net_inflow = excluded.net_inflow, main_net_inflow = excluded.main_net_inflow`,
    [JSON.stringify(flows)],
  );
}

export async function listBySymbol(sql: Sql, symbol: string): Promise<CapitalFlow[]> {
  const rows = await sql.query<FlowRow>(
    `SELECT symbol, date, net_inflow AS "netInflow", main_net_inflow AS "mainNetInflow"
     FROM capital_flows WHERE symbol = $1 ORDER BY date`,
    [symbol],
  );
  return rows.map((row) => ({ ...row, mainNetInflow: row.mainNetInflow ?? undefined }));
}
