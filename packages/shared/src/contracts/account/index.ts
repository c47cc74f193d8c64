export * from './identity';
export * from './password-reset';
export * from './purchases';
