import type { Feature } from '@/navigation';
import { NotificationBanners } from './NotificationBanners';

export const notificationsFeature: Feature = { screens: {}, Background: NotificationBanners };
