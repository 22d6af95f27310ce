// Design tokens. Components name a colour by its key in `colors`, such as 'onSurfaceVariant'.

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { small: 8, tile: 14, button: 16, card: 20, sheet: 28, round: 999 };
export const sizes = { touchTarget: 44, button: 52 };

export const fontFamilies = {
  regular: 'Vazirmatn_400Regular',
  bold: 'Vazirmatn_700Bold',
  extraBold: 'Vazirmatn_800ExtraBold',
};

// maxScale limits the system text size. The two display sizes are large enough already.
export const typography = {
  timer: { fontSize: 72, lineHeight: 104, weight: 'extraBold', maxScale: 1 },
  counter: { fontSize: 44, lineHeight: 56, weight: 'extraBold', maxScale: 1 },
  title: { fontSize: 28, lineHeight: 40, weight: 'extraBold', maxScale: 1.5 },
  heading: { fontSize: 20, lineHeight: 32, weight: 'extraBold', maxScale: 1.5 },
  cardTitle: { fontSize: 16, lineHeight: 26, weight: 'bold', maxScale: 2 },
  body: { fontSize: 15, lineHeight: 24, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 20, weight: 'regular', maxScale: 2 },
  label: { fontSize: 12, lineHeight: 18, weight: 'bold', maxScale: 1.5 },
};

const DARK_PALETTE = {
  background: '#0B0F14',
  surface: '#151B23',
  surfaceVariant: '#222B37',
  outline: '#FFFFFF14',
  scrim: '#000000B3',
  onSurface: '#F5F7FA',
  onSurfaceVariant: '#A3AEBD',
  onAccent: '#0B0F14',
  green: '#2FD980',
  blue: '#5AB4FF',
  orange: '#FF8A4D',
  purple: '#B39BFF',
  amber: '#FFC24B',
  cyan: '#4FD8E8',
  red: '#FF6B81',
  indigo: '#8C9BFF',
};

const LIGHT_PALETTE = {
  background: '#F3F5F7',
  surface: '#FFFFFF',
  surfaceVariant: '#E6EAEF',
  outline: '#0B0F1414',
  scrim: '#0B0F1480',
  onSurface: '#10161D',
  onSurfaceVariant: '#55606E',
  onAccent: '#FFFFFF',
  green: '#06703F',
  blue: '#0B60B8',
  orange: '#B23A0A',
  purple: '#6D43D8',
  amber: '#8F5200',
  cyan: '#0A6F7C',
  red: '#C01F45',
  indigo: '#4353C9',
};

// [top, bottom] colours of the large rings.
const DARK_RING_GRADIENTS = {
  green: ['#9BF06B', '#2FD980'],
  blue: ['#7FE3FF', '#4A9FFF'],
  orange: ['#FFB86B', '#FF7440'],
  purple: ['#DDB4FF', '#9B7DFF'],
  amber: ['#FFD46B', '#FFB53D'],
  cyan: ['#8DF0F0', '#3CC8E0'],
};

const LIGHT_RING_GRADIENTS = {
  green: ['#2BC275', '#06703F'],
  blue: ['#42A5F5', '#0B60B8'],
  orange: ['#F97C3C', '#B23A0A'],
  purple: ['#A385FA', '#6D43D8'],
  amber: ['#FBAE26', '#D97706'],
  cyan: ['#26BCD0', '#0A6F7C'],
};

/** Appends `opacity` (0 to 1) to a '#RRGGBB' colour. */
export function addOpacity(color, opacity) {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** Returns a hue's 12% fill and 30% border. */
export function getTintStyle(color) {
  // The light amber is brown for text contrast, so its tint uses the saturated amber of the ring.
  const hue = color === LIGHT_PALETTE.amber ? LIGHT_RING_GRADIENTS.amber[0] : color;
  return { backgroundColor: addOpacity(hue, 0.12), borderColor: addOpacity(hue, 0.3) };
}

/** Adds two semantic colours: `accent` follows iconColor and `minutes` stays distinct from it. */
export function createTheme({ isDark, iconColor }) {
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const gradients = isDark ? DARK_RING_GRADIENTS : LIGHT_RING_GRADIENTS;
  const minutesHue = iconColor === 'orange' ? 'cyan' : 'amber';
  return {
    isDark,
    colors: { ...palette, accent: palette[iconColor], minutes: palette[minutesHue] },
    ringGradients: { accent: gradients[iconColor], minutes: gradients[minutesHue] },
  };
}
