// The numbering plans are large and the feed needs none, so the app fetches them with its forms.
import type * as Library from 'libphonenumber-js/max';

let library: typeof Library | undefined;

export async function loadPhoneLibrary(): Promise<void> {
  library = await import('libphonenumber-js/max');
}

export const parsePhoneNumberFromString: typeof Library.parsePhoneNumberFromString = (
  text,
  options,
) => {
  if (!library) throw new Error('Call loadPhoneLibrary before reading a phone number');
  return library.parsePhoneNumberFromString(text, options);
};
