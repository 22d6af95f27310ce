// Sizes and colours of the story cards. They are dark in both appearances.
import { createTheme } from './theme';

// Cards are laid out in canvas units, which CanvasScaleContext converts to points.
export const CARD_SIZE = { width: 360, height: 520 };
export const CARD_GUTTER = 24;
export const CARD_CONTENT_WIDTH = CARD_SIZE.width - 2 * CARD_GUTTER;
export const IMAGE_SIZE_PX = { width: 1080, height: 1920 };

export const SUNRISE_COLORS = {
  sky: ['#5B2A86', '#F2617A', '#FFD08A'],
  sun: '#FFF4D6',
  dunes: ['#D9566B', '#8F2D5C', '#45163F'],
};

// `gradient` runs from top to bottom. A theme lets the shared components draw on it.
function createStoryTheme(gradient, accent) {
  const theme = createTheme({ isDark: true, iconColor: 'green' });
  return {
    ...theme,
    gradient,
    colors: {
      ...theme.colors,
      accent,
      onAccent: gradient[1],
      surface: '#FFFFFF14',
      surfaceVariant: '#FFFFFF24',
      outline: '#FFFFFF29',
      onSurfaceVariant: '#DCE3EC',
      gold: '#FFD46B',
    },
  };
}

export const STORY_THEMES = {
  green: createStoryTheme(['#0A6446', '#0D3A3F', '#0A1119'], '#6DFFB0'),
  blue: createStoryTheme(['#0A4F9E', '#0B2F66', '#08122B'], '#8ADBFF'),
  purple: createStoryTheme(['#552BB8', '#31206F', '#120D2B'], '#D9C6FF'),
  magenta: createStoryTheme(['#6E1D52', '#3F143D', '#170A20'], '#FFC98A'),
  teal: createStoryTheme(['#055F70', '#0A3B52', '#08141F'], '#7DF0F0'),
  orange: createStoryTheme(['#962E0A', '#561815', '#1A0A0C'], '#FFCB66'),
  navy: createStoryTheme(['#0A0F38', '#211C6B', '#0B0A24'], '#FFD46B'),
  red: createStoryTheme(['#961543', '#541238', '#170A18'], '#FFBCCB'),
  gold: createStoryTheme(['#54400F', '#261E10', '#0B0B0D'], '#FFD46B'),
  indigo: createStoryTheme(['#3434B0', '#2A1B70', '#0F0B29'], '#CFC6FF'),
};
