import { SIGN_IN_RETURN_PATH } from '@tidebell/shared';

/** Android hands a provider's answer to the router too, as a link. It names no screen. */
export const redirectSystemPath = ({ path }: { path: string }): string | null =>
  path.includes(SIGN_IN_RETURN_PATH) ? null : path;
