import type { StockMarket } from '@tidebell/shared';
import { router } from 'expo-router';

export const openResults = (id: string, market?: StockMarket): void =>
  router.push({ pathname: '/screens/[id]', params: { id, market } });

/** Edits the saved strategy of this id, or starts a new one. */
export const openBuilder = (id?: string): void => router.push({ pathname: '/screens/builder', params: { id } });

export const returnToScreens = (): void => router.dismissTo('/screens');
