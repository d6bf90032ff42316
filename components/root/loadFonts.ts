import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';

import { FONTS } from '@/lib/theme/tokens';

export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONTS.fraunces]: Fraunces_600SemiBold,
    [FONTS.inter]: Inter_400Regular,
    [FONTS['inter-medium']]: Inter_500Medium,
    [FONTS['inter-semibold']]: Inter_600SemiBold,
    ...MaterialCommunityIcons.font,
  });
}
