export * from './lifecycle';
export { onSignOut, updateMe, useMe, useSession, type Me } from './store';
export { forgetSession, getAccessToken, withAccessToken } from './tokens';
