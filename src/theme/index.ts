export * from './colors';
export * from './layout';
export * from './logo';
export * from './typography';
