export * from './metrics';
export * from './palettes';
