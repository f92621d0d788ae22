import { formatWon, type EarningStatus, type EarningUpdate, type Language } from '@bogosa/contract';
import { messages } from './messages';

export interface EarningNews {
  status: EarningStatus;
  title: string;
  /** The video that it came from. */
  detail: string;
}

/** Puts an update into words, unless it moved no money. Its changes all share one status. */
export function describeUpdate({ changes }: EarningUpdate, language: Language): EarningNews | null {
  const [first, ...others] = changes;
  if (!first) return null;
  const text = messages[language];
  const amountKrw = changes.reduce((sum, change) => sum + change.amountKrw, 0);
  const caption = first.caption || text.untitled;
  return {
    status: first.status,
    title: text.change[first.status](formatWon(amountKrw)),
    detail: others.length > 0 ? text.andMore(caption, others.length) : caption,
  };
}
