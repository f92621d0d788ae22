export { OrdersBackground } from './parts/OrdersBackground';
export { useUnpaidCheckouts } from './unpaid/holds';
