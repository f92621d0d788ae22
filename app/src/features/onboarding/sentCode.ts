import { limits } from '@bogosa/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface SentCode {
  contact: string;
  sentAt: number;
  /** The terms that were on screen when the code was asked for. */
  acceptedVersion?: number;
}

interface SentCodeState {
  sent: SentCode | null;
}

/** Saved rather than passed in the address: it survives a reload and stays out of history. */
export const useSentCode = create<SentCodeState>()(
  persist((): SentCodeState => ({ sent: null }), {
    name: 'sent-code',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function rememberSentCode(sent: Omit<SentCode, 'sentAt'>, ageMs = 0): void {
  useSentCode.setState({ sent: { ...sent, sentAt: Date.now() - ageMs } });
}

export function forgetSentCode(): void {
  useSentCode.setState({ sent: null });
}

export function resendWaitMs({ sentAt }: SentCode, now: number): number {
  return Math.max(0, Math.min(limits.code.resendAfterMs, sentAt + limits.code.resendAfterMs - now));
}
