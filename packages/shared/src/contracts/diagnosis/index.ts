export * from './diagnosis';
export * from './disclaimer';
export * from './endpoints';
export * from './report-card';
export * from './track-record';
