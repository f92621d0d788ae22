import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { STARTS_MUTED } from './device/playback';

interface PlaybackSettings {
  isMuted: boolean;
  /** Loads only the video on screen. */
  savesData: boolean;
}

export const usePlaybackSettings = create<PlaybackSettings>()(
  persist((): PlaybackSettings => ({ isMuted: STARTS_MUTED, savesData: false }), {
    name: 'playback-settings',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ savesData }) => ({ savesData }),
  }),
);
