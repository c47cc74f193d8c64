import { randomUUID } from 'node:crypto';
import { loadConfig } from '../config';

/** A command issues no tokens and takes no feed, so it does not ask for the server's secrets. */
export const loadAdminConfig = () =>
  loadConfig({ ...process.env, SESSION_SECRET: randomUUID(), FEED_KEY: randomUUID() });
