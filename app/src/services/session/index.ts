export * from './lifecycle';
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
