import type { Context } from '../../context';
import { listRefreshTokens } from '../../repositories/account/identity.repository';
import * as users from '../../repositories/user.repository';
import { sessionService } from '../session.service';
import { revocationQueue } from './apple-token.service';

/** A job tells Apple, so that a deletion never waits for it or fails with it. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  await sessionService(context).endAll(userId);
  await context.db.transaction(async (transaction) => {
    await context.jobs.enqueue(revocationQueue, await listRefreshTokens(transaction, userId), transaction);
    await users.remove(transaction, userId);
  });
}
