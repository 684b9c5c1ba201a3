import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import ioniconsFont from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { FONT_FAMILIES } from '../constants/theme';
import { loadThemePreference, useThemeStore } from '../store/theme.store';

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
  Ionicons: ioniconsFont,
};

/** Loads the bundled fonts and the theme preference. Returns true once both have settled. */
export function useLoadAppearance(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isThemeLoaded = useThemeStore((state) => state.isLoaded);

  useEffect(() => {
    void loadThemePreference();
  }, []);

  return isThemeLoaded && (areFontsLoaded || fontError !== null);
}
