export { useAddresses } from './hooks/useAddresses';
export { useAddressForm } from './hooks/useAddressForm';
export { AddressFields } from './parts/AddressFields';
export { AddressSheet } from './parts/AddressSheet';
export { addressLines, AddressText } from './parts/AddressText';
export { SavedAddressesRow } from './parts/SavedAddressesRow';
export { ShipToCard } from './parts/ShipToCard';
