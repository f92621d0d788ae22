import './lastAttempt';

export { CheckoutBackground } from './parts/CheckoutBackground';
