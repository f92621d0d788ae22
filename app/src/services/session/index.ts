export * from './lifecycle';
export * from './memberState';
export {
  eraseDeviceDataOf,
  onAccountDeleted,
  onSignOut,
  updateMe,
  useMe,
  useMyId,
  useSession,
} from './store';
export { forgetSession, getAccessToken, withAccessToken } from './tokens';
