import type { Context } from '@tidebell/server/context';
import { simulateOrderBooks } from './order-books';
import { seedPieces } from './seed-pieces';

export async function startSampleContent(context: Context): Promise<void> {
  await Promise.all([seedPieces(context), simulateOrderBooks(context)]);
}
