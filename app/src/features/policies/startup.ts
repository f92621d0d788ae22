export { useMarketplace } from './hooks/useMarketplace';
export { AgreementSheet } from './parts/AgreementSheet';
