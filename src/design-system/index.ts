export * from './colors';
export * from './images';
export * from './metrics';
export * from './typography';
