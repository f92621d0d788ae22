export { parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** Only the app's web version has to wait for it. */
export async function loadPhoneLibrary(): Promise<void> {}
