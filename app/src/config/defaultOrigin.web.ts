/** The server hosts the web build, so the API is wherever the page came from. */
export const defaultOrigin = window.location.origin;
