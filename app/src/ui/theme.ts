import { useColorScheme, useWindowDimensions } from 'react-native';

const LIGHT = {
  background: '#F2F3F6',
  surface: '#FFFFFF',
  fill: '#E8EAEF',
  line: '#D5D8DF',
  text: '#14171C',
  mutedText: '#5A616D',
  accent: '#0B6670',
  onAccent: '#FFFFFF',
  accentFill: '#DFF0F1',
  danger: '#BA2A20',
  dangerFill: '#FCE9E7',
  warning: '#855400',
  warningFill: '#FFF3D9',
  success: '#1B6E3C',
  successFill: '#E1F4E8',
  scrim: '#00000066',
  pdf: '#BA2A20',
  docx: '#1F57B8',
  xlsx: '#1B6E3C',
  pptx: '#A8470E',
  image: '#7040B8',
  txt: '#5A616D',
};

export type ColorName = keyof typeof LIGHT;

const DARK: Record<ColorName, string> = {
  background: '#0D0F12',
  surface: '#1A1D22',
  fill: '#2A2E36',
  line: '#363B45',
  text: '#F2F3F6',
  mutedText: '#A3AAB7',
  accent: '#5CC8D2',
  onAccent: '#06282C',
  accentFill: '#15363A',
  danger: '#FF8F85',
  dangerFill: '#44201D',
  warning: '#F2BE5C',
  warningFill: '#3A2D12',
  success: '#6FD397',
  successFill: '#173524',
  scrim: '#00000099',
  pdf: '#FF8F85',
  docx: '#8AB4FF',
  xlsx: '#6FD397',
  pptx: '#FFA869',
  image: '#C4A3FF',
  txt: '#A3AAB7',
};

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 10, sheet: 18 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** On a tablet, forms and sheets stop growing here. */
export const MAX_CONTENT_WIDTH = 640;

/** Text in bars and headers stops growing here, as the system's own does. */
export const MAX_BAR_TEXT_SCALE = 1.3;

export const typography = {
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 22 },
  detail: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12 },
} as const;

export function useTheme(): { isDark: boolean; colors: Record<ColorName, string> } {
  const isDark = useColorScheme() === 'dark';
  return { isDark, colors: isDark ? DARK : LIGHT };
}

const NARROWEST_USUAL_PHONE = 360;

/** Whether a narrow phone or large text leaves a bar too little room for words. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, MAX_BAR_TEXT_SCALE) < NARROWEST_USUAL_PHONE;
}
