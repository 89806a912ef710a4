export * from './attendance';
export * from './draft';
export * from './excuses';
export * from './periods';
export * from './plan';
export * from './state';
export * from './teachingDays';
export * from './totals';
