import { inLocale, type Alert } from '@tidebell/shared';
import { defineService } from '../../context';
import { isoInstant } from '../../lib/time';
import type { AlertRow } from '../../repositories/alerts/alert.repository';
import { snapshotService } from '../market/snapshot.service';
import type { Member } from '../viewer';
import { whyQuiet } from './quiet';
import { alertStandingService } from './standing.service';
import { ruleText } from './wording/rule-text';

/** Monitoring is worked out when it is asked for, so that a sweep writes nothing for the alerts that stay quiet. */
export const alertMonitoringService = defineService((context) => ({
  async present(member: Member, rows: AlertRow[]): Promise<Alert[]> {
    if (rows.length === 0) return [];
    const snapshot = await snapshotService(context).take();
    const standings = await alertStandingService(context).measure(member, snapshot, rows);

    return rows.map((row, place) => {
      const { rule, premium, pausedFor, armedAt, firedOn, ...shown } = row;
      const { judgedThrough, ...standing } = standings[place];
      const { name, nameZh } = snapshot.security(row.symbol);
      const checkedAt = judgedThrough > armedAt ? isoInstant(Math.min(judgedThrough, snapshot.now)) : null;
      const lastCheckedAt = { active: checkedAt, triggered: row.lastFiredAt, paused: null, expired: null }[row.state];
      return {
        ...shown,
        ...rule,
        name: inLocale([name, nameZh ?? name], member.locale),
        ruleText: inLocale(ruleText(row.symbol, rule), member.locale),
        monitoring: { ...standing, lastCheckedAt, quiet: whyQuiet(snapshot, row) },
      };
    });
  },
}));
