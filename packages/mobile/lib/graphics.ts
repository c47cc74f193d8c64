/** Skia is linked into the phone app, so there is nothing to wait for. */
export const whenGraphicsReady = (start: () => void): void => start();
