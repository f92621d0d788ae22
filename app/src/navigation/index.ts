// The navigators import every feature, so they stay out of the entry that features import.
export * from './navigationRef';
export * from './openTab';
export * from './routes';
export { askToSignIn, useMembersOnly, useReopenAs } from './signIn';
