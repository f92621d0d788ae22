export { NotificationBanners } from './NotificationBanners';
