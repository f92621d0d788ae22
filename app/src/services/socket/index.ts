export { connectedSocket, listen } from './connection';
export * from './hooks';
