export type ContentClientEvents = object;
export type ContentServerEvents = object;
