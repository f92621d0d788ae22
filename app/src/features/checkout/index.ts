export { CheckoutScreen } from './screens/CheckoutScreen';
export { OrderResultScreen } from './screens/OrderResultScreen';
