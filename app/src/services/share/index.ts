import { sharedPath, type SharedKind } from '@bogosa/contract';
import { toast } from '@/components/toast';
import { webAddress } from '@/config/server';
import { currentLanguage, defineMessages } from '@/context';
import { shareLink } from './device';

export { appLinkTo } from './device';

export const shareMessages = defineMessages({
  en: { share: 'Share', copied: 'Link copied', failed: "Couldn't share the link" },
  ko: { share: '공유', copied: '링크를 복사했어요', failed: '링크를 공유하지 못했어요' },
});

/** Offers a thing's link, and resolves to whether it was taken. `detail` goes with "Link copied". */
export async function share(kind: SharedKind, id: string, detail?: string): Promise<boolean> {
  const text = shareMessages[currentLanguage()];
  const link = webAddress(sharedPath(kind, id));
  try {
    const outcome = await shareLink(link);
    if (outcome === 'copied') toast.success(text.copied, { detail });
    return outcome !== 'dismissed';
  } catch {
    toast.error(text.failed, { detail: link });
    return false;
  }
}
