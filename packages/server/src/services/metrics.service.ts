import { collectDefaultMetrics, Gauge, Registry } from 'prom-client';
import { defineService } from '../context';
import { SECOND } from '../lib/time';
import { VENUES } from '../ports/market.port';
import { alertMetricsService } from './alerts/metrics.service';
import { snapshotService } from './market/snapshot.service';
import { venueStatus } from './market/venue-status';

export const metricsService = defineService((context) => {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const gauge = (name: string, help: string, ...labelNames: string[]) =>
    new Gauge({ name: `tidebell_${name}`, help, labelNames, registers: [registry] });

  const feedAge = gauge('feed_age_seconds', "The age of the feed's newest quote or bar", 'venue', 'kind');
  const feedDown = gauge('feed_down', '1 while a venue is trading and its bars have stopped', 'venue');
  const sweepTime = gauge('alert_sweep_seconds', "How long this server's last alert sweep took", 'market');
  const pushBacklog = gauge('push_backlog', 'Pushes that the relay has not yet accepted');

  return {
    contentType: registry.contentType,

    /** The present figures in Prometheus's text format. */
    async read(): Promise<string> {
      const [market, alerts] = await Promise.all([
        snapshotService(context).take(),
        alertMetricsService(context).read(),
      ]);
      for (const venue of VENUES) {
        feedDown.set({ venue }, Number(venueStatus(market, venue, 'bars').feedDownSince !== null));
        for (const kind of ['quotes', 'bars'] as const) {
          const newest = market.progress[venue][kind];
          if (newest > 0) feedAge.set({ venue, kind }, (market.now - newest) / SECOND);
        }
      }
      for (const sweep of alerts.lastSweeps) sweepTime.set({ market: sweep.market }, sweep.seconds);
      pushBacklog.set(alerts.pushBacklog);
      return registry.metrics();
    },
  };
});
