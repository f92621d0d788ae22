export * from './commonMessages';
export * from './deviceSettings';
export * from './formats';
export * from './language';
export * from './names';
export * from './theme';
