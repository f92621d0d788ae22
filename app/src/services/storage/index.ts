export { createPersistedMap } from './persistedMap';
export { namespaceOf } from './namespace';
