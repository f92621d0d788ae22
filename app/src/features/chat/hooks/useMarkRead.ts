import { api } from '@bogosa/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { call } from '@/services/api';
import { useForeground } from '@/services/foreground';
import { useOnline } from '@/services/online';
import { refreshInbox } from '../chatCache';

/** Marks a DM read while it is really in view. */
export function useMarkRead(id: string, seq: number): void {
  const isInView = [useIsFocused(), useForeground(), useOnline()].every(Boolean);
  useEffect(() => {
    if (!isInView || seq === 0) return;
    // A mark that fails leaves a count standing until the next one, which is not worth an alert.
    call(api.markRead, { params: { id }, body: { seq } }).then(refreshInbox, () => {});
  }, [id, seq, isInView]);
}
