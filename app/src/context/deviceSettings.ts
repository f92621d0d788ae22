import type { Language } from '@bogosa/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type ThemeChoice = 'system' | 'light' | 'dark';

interface DeviceSettings {
  theme: ThemeChoice;
  language: Language;
}

/** Choices that belong to the device, so they outlive a sign-out. */
export const useDeviceSettings = create<DeviceSettings>()(
  persist(
    (): DeviceSettings => ({
      theme: 'system',
      language: getLocales()[0].languageCode === 'ko' ? 'ko' : 'en',
    }),
    {
      name: 'device-settings',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
