export * from './attention';
export * from './evaluate';
export * from './model';
export * from './notes';
export * from './ranges';
export * from './studentData';
