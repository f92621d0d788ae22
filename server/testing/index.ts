export * from './chat';
export * from '../src/platform/http/client';
export * from './goods';
export type { TestMember, TestSocket } from './members';
export * from './operator';
export * from './shop';
export * from './events';
export * from './videos';
export * from './orders';
