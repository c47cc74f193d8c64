export type AlertServerEvents = object;
