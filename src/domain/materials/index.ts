export * from './catalogue';
export * from './fields';
export * from './fileTypes';
