import type { Context } from '@tidebell/server/context';

export async function startSampleContent(_context: Context): Promise<void> {}
