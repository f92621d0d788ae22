export * from './lifecycle';
export {
  eraseDeviceDataOf,
  onAccountDeleted,
  onSignOut,
  updateMe,
  useMe,
  useSession,
  type Me,
} from './store';
export { forgetSession, getAccessToken, withAccessToken } from './tokens';
