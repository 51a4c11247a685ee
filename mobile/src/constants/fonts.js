import createIconSet from '@expo/vector-icons/createIconSet';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import glyphMap from '../../assets/icons.json';
import iconFont from '../../assets/icons.ttf';

/** The Ionicons that the app uses. `npm run icons` rebuilds the subset. */
export const Ionicons = createIconSet(glyphMap, 'mapire-ionicons', iconFont);

export const FONT_ASSETS = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_700Bold,
  Figtree_800ExtraBold,
  ...Ionicons.font,
};
