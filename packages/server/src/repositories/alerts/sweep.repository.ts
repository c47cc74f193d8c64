import type { AlertRule, Interval } from '@tidebell/shared';
import type { Sql } from '../../ports/database.port';
import { columnsOf } from '../market/columns';
import type { AlertRow } from './alert.repository';

// Each OFFSET 0 below keeps its subquery an index probe per symbol. Left free, the planner reads the whole table.

export type ArmedAlert = Pick<AlertRow, 'id' | 'userId' | 'market' | 'repeat' | 'overrideQuietHours' | 'armedAt'>;

const ARMED_COLUMNS = `id, user_id AS "userId", market, repeat, override_quiet_hours AS "overrideQuietHours",
  armed_at AS "armedAt"`;

const armedOn = (tradeDate: string) =>
  `state = 'active' AND (repeat <> 'daily' OR fired_on IS NULL OR fired_on < ${tradeDate})`;

/** The furthest that one symbol went in a batch: in price, and in percent from the previous close. */
export interface Reach {
  symbol: string;
  high: number;
  low: number;
  rise: number;
  fall: number;
  tradeDate: string;
}

export const listLevelsInReach = (sql: Sql, reaches: Reach[]) =>
  sql.query<ArmedAlert & Pick<AlertRow, 'symbol'> & Pick<AlertRule, 'kind' | 'threshold' | 'direction'>>(
    `SELECT found.*
     FROM unnest($1::text[], $2::float8[], $3::float8[], $4::float8[], $5::float8[], $6::date[])
       AS reach (symbol, high, low, rise, fall, trade_date),
     LATERAL (VALUES ('priceAbove', 0, high), ('priceBelow', low, 'Infinity'), ('changePct', 0, greatest(rise, fall)))
       AS span (kind, lowest, highest),
     LATERAL (
       SELECT ${ARMED_COLUMNS}, symbol, kind, threshold, rule ->> 'direction' AS direction FROM alerts
       WHERE symbol = reach.symbol AND kind = span.kind AND threshold BETWEEN lowest AND highest
         AND threshold <= CASE rule ->> 'direction' WHEN 'up' THEN rise WHEN 'down' THEN fall ELSE highest END
         AND ${armedOn('trade_date')}
       OFFSET 0
     ) AS found`,
    columnsOf(reaches, 'symbol', 'high', 'low', 'rise', 'fall', 'tradeDate'),
  );

export interface WatchedSeries {
  symbol: string;
  interval: Interval;
}

/** One signal rule on one series, which any number of alerts may share. */
export type WatchedRule = WatchedSeries & { ruleKey: string };

export type SeriesRules = WatchedSeries & { ruleKeys: string[] };

export const listWatchedSeries = (sql: Sql) =>
  sql.query<WatchedSeries>(
    `SELECT DISTINCT symbol, period AS "interval" FROM alerts WHERE state = 'active' AND period IS NOT NULL`,
  );

/** The distinct signal rules that are active on each series. A series without any is left out. */
export const listRuleKeys = (sql: Sql, series: WatchedSeries[]) =>
  sql.query<SeriesRules>(
    `SELECT series.symbol, series.period AS "interval", found.keys AS "ruleKeys"
     FROM unnest($1::text[], $2::text[]) AS series (symbol, period),
     LATERAL (
       SELECT json_agg(rule_key) AS keys FROM (
         SELECT DISTINCT rule_key FROM alerts
         WHERE symbol = series.symbol AND period = series.period AND state = 'active'
       ) AS rules
     ) AS found
     WHERE found.keys IS NOT NULL`,
    columnsOf(series, 'symbol', 'interval'),
  );

const WATCHED = `unnest($1::text[], $2::text[], $3::uuid[]) WITH ORDINALITY AS watched (symbol, period, rule_key, place)`;
const IS_WATCHED = `symbol = watched.symbol AND period = watched.period AND rule_key = watched.rule_key
  AND state = 'active'`;
const watchedColumns = (rules: WatchedRule[]) => columnsOf(rules, 'symbol', 'interval', 'ruleKey');

export const listRules = (sql: Sql, rules: WatchedRule[]) =>
  sql.query<{ ruleKey: string; rule: AlertRule }>(
    `SELECT watched.rule_key AS "ruleKey", found.rule
     FROM ${WATCHED}, LATERAL (SELECT rule FROM alerts WHERE ${IS_WATCHED} LIMIT 1) AS found`,
    watchedColumns(rules),
  );

/** The active alerts on these rules. `place` is the rule's index in the list given. */
export const listWatching = (sql: Sql, rules: WatchedRule[]) =>
  sql.query<ArmedAlert & { place: number }>(
    `SELECT watched.place - 1 AS place, found.*
     FROM ${WATCHED}, LATERAL (SELECT ${ARMED_COLUMNS} FROM alerts WHERE ${IS_WATCHED} OFFSET 0) AS found`,
    watchedColumns(rules),
  );

interface Claim extends Pick<ArmedAlert, 'id' | 'armedAt'> {
  tradeDate: string;
  barKey: string;
}

/** Moves each alert that is still armed as it was judged, and has not fired on that bar. Gives the ids moved. */
export const markFired = (sql: Sql, claims: Claim[], firedAt: string) =>
  sql.query<{ id: string }>(
    `UPDATE alerts SET state = CASE repeat WHEN 'once' THEN 'triggered' ELSE state END,
       fired_on = greatest(fired_on, claim.trade_date), last_fired_at = $5
     FROM unnest($1::uuid[], $2::bigint[], $3::date[], $4::text[]) AS claim (id, armed_at, trade_date, bar_key)
     WHERE alerts.id = claim.id AND alerts.id = ANY ($1) AND alerts.armed_at = claim.armed_at
       AND ${armedOn('claim.trade_date')}
       AND NOT EXISTS (SELECT FROM alert_events WHERE alert_id = claim.id AND bar_key = claim.bar_key OFFSET 0)
     RETURNING alerts.id`,
    [...columnsOf(claims, 'id', 'armedAt', 'tradeDate', 'barKey'), firedAt],
  );
