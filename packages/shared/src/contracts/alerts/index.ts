export * from './alert';
export * from './draft';
export * from './events';
export * from './monitoring';
export * from './notifications';
export * from './push-message';
export * from './rehearsal';
