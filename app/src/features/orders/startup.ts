export { OrdersBackground } from './parts/OrdersBackground';
