import { useColorScheme } from 'react-native';

import { PALETTES, type Palette } from '@/constants/colors';

export const useColors = (): Palette => PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
