import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';

const STORAGE_KEY = 'theme-preference';

const themePreferenceSchema = z.enum(['system', 'light', 'dark']).catch('system');
export type ThemePreference = z.infer<typeof themePreferenceSchema>;

interface ThemeState {
  preference: ThemePreference;
  isLoaded: boolean;
}

/** The preference belongs to the device, so it persists across sign-outs. */
export const useThemeStore = create<ThemeState>(() => ({ preference: 'system', isLoaded: false }));

export async function loadThemePreference(): Promise<void> {
  const storedValue = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  useThemeStore.setState({ preference: themePreferenceSchema.parse(storedValue), isLoaded: true });
}

export async function saveThemePreference(preference: ThemePreference): Promise<void> {
  useThemeStore.setState({ preference });
  await AsyncStorage.setItem(STORAGE_KEY, preference);
}
