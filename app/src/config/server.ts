import { defaultOrigin } from './defaultOrigin';

export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL || defaultOrigin).replace(/\/+$/, '');

/** Media addresses may be relative to the server; local files and full addresses pass through. */
export function serverUrl(address: string): string {
  return address.startsWith('/') ? SERVER_URL + address : address;
}

/** The address of a screen in the web build, which anyone can open: for sharing. */
export function webAddress(screenPath: string): string {
  return `${SERVER_URL}/app/${screenPath}`;
}
