/** A phone gives no chance to ask before the app is closed. */
export const useUnloadWarning: (unsaved: boolean) => void = () => {};
