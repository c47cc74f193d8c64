import { ApiFailure } from '@tidebell/mobile/ports/api.port';

/** An answer for the in-memory server that refuses with this code. */
export const failing = (code) => () => Promise.reject(new ApiFailure(code, code));
