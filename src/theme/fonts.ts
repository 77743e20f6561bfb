import { Archivo_600SemiBold } from '@expo-google-fonts/archivo/600SemiBold';
import { Archivo_700Bold } from '@expo-google-fonts/archivo/700Bold';
import { Archivo_800ExtraBold } from '@expo-google-fonts/archivo/800ExtraBold';
import { face } from './typography';

export const ICON_FACE = 'CordeauIcons';

export const FONT_FILES = {
  [ICON_FACE]: require('../../assets/icons/icons.ttf') as number,
  [face.semiBold]: Archivo_600SemiBold,
  [face.bold]: Archivo_700Bold,
  [face.extraBold]: Archivo_800ExtraBold,
};
