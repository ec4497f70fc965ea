import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_400Regular_Italic } from '@expo-google-fonts/barlow/400Regular_Italic';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_600SemiBold_Italic } from '@expo-google-fonts/barlow/600SemiBold_Italic';
import { FONT_FAMILIES } from './tokens';

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: Barlow_400Regular,
  [FONT_FAMILIES.italic]: Barlow_400Regular_Italic,
  [FONT_FAMILIES.medium]: Barlow_500Medium,
  [FONT_FAMILIES.semiBold]: Barlow_600SemiBold,
  [FONT_FAMILIES.semiBoldItalic]: Barlow_600SemiBold_Italic,
  [FONT_FAMILIES.condensedSemiBold]: BarlowSemiCondensed_600SemiBold,
  [FONT_FAMILIES.condensedBold]: BarlowSemiCondensed_700Bold,
};
