export { useMarketplace } from './hooks/useMarketplace';
export { AboutCard } from './parts/AboutCard';
export { SaleDisclosure, SellerFacts, SellerOfProduct } from './parts/SaleDisclosure';
export { SignInAgreement } from './parts/SignInAgreement';
