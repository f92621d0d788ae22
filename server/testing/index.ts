export * from './client';
export * from './goods';
export type { TestMember, TestSocket } from './members';
export * from './operator';
export * from './shop';
