import { ERROR_STATUS } from '@tidebell/shared';
import { onApiFailure } from '../../../../lib/api';
import { ports } from '../../../../ports';
import type { FailureCode } from '../../../../ports/api.port';
import { useConnection } from '../../../../store/connection';
import { onUserSwitch, useSession } from '../../../../store/session';

/** An outage fails every poll, and one report of each kind a minute says as much. */
const REPEAT_AFTER_MS = 60_000;

const isFault = (code: FailureCode) => code === 'UNREACHABLE' || code === 'TIMED_OUT' || ERROR_STATUS[code] >= 500;

const identify = () => ports().crashReports.identify(useSession.getState().user?.id ?? null);

/** Tags reports with the user's id, and reports failed API calls. Returns the function that stops both. */
export function startReporting(): () => void {
  const reportedAt = new Map<string, number>();
  identify();

  const stops = [
    onUserSwitch(identify),
    // Only the route's pattern and the code: the request, and even the server's message, can hold what a user typed.
    onApiFailure(({ endpoint, failure: { code } }) => {
      const route = `${endpoint.method.toUpperCase()} ${endpoint.path}`;
      const problem = `${route} failed with ${code}`;
      const isRepeat = Date.now() - (reportedAt.get(problem) ?? 0) < REPEAT_AFTER_MS;
      if (isRepeat || !useConnection.getState().network) return;
      reportedAt.set(problem, Date.now());
      ports().crashReports.report(new Error(problem), {
        level: isFault(code) ? 'error' : 'warning',
        tags: { route, code },
        fingerprint: [route, code],
      });
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
