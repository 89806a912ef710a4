export * from './attendance';
export * from './periods';
export * from './state';
export * from './totals';
