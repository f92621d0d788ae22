export { socket } from './connection';
export * from './hooks';
