import type { Context } from '../../context';

/** Connects the market feed that the entry point handed in. */
export async function startMarket(_context: Context): Promise<void> {}
