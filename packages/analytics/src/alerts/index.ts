export * from './history';
export * from './level';
export * from './repeat';
export * from './rescale';
export * from './signal';
