export { createKeptValues } from './keptValues';
export { shelfOf } from './shelf';
