import { useEffect } from 'react';
import { toast } from '@/components';
import { notifier } from '@/services/notifier';
import { useSession } from '@/services/session';
import { bannerFor } from './banners';

export function NotificationBanners(): null {
  const memberId = useSession((session) => session.member?.id);
  useEffect(() => {
    if (!memberId) return;
    void notifier.register();
    return notifier.onReceive((notification) => {
      const banner = bannerFor(notification, memberId);
      if (banner) toast.info(banner.title, banner);
    });
  }, [memberId]);
  return null;
}
