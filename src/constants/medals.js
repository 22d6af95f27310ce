// Shapes and colours of the medals. Paths fit a 100 × 100 view box; gradients run light to dark.
import brandMark from './brandMark.json';

export const MEDAL_SILHOUETTES = {
  streak: brandMark.starPath,
  goalDays:
    'M60.9 9.4A14 14 0 0 1 79.7 20.3A14 14 0 0 1 90.6 39.1A14 14 0 0 1 90.6 60.9A14 14 0 0 1 79.7 79.7A14 14 0 0 1 60.9 90.6A14 14 0 0 1 39.1 90.6A14 14 0 0 1 20.3 79.7A14 14 0 0 1 9.4 60.9A14 14 0 0 1 9.4 39.1A14 14 0 0 1 20.3 20.3A14 14 0 0 1 39.1 9.4A14 14 0 0 1 60.9 9.4Z',
  distance: 'M50 6A44 44 0 0 1 50 94A44 44 0 0 1 50 6Z',
  walks: 'M50 97C38 87 9 72 9 45A41 41 0 0 1 91 45C91 72 62 87 50 97Z',
  daySteps: 'M50 3L91 26.5V73.5L50 97L9 73.5V26.5Z',
  record: 'M44 6Q50 0 56 6L94 44Q100 50 94 56L56 94Q50 100 44 94L6 56Q0 50 6 44Z',
  seasonal: 'M50 3C60 16 88 19 88 47V94H12V47C12 19 40 16 50 3Z',
  challenges: 'M50 4Q68 14 89 14V50C89 74 70 88 50 97C30 88 11 74 11 50V14Q32 14 50 4Z',
  workouts: 'M32 7H68L93 32V68L68 93H32L7 68V32Z',
  plans: 'M19 7H81Q88 7 88 14V76L50 96L12 76V14Q12 7 19 7Z',
};

export const MEDAL_METALS = {
  bronze: ['#F8D0A8', '#CE8A52', '#8A4E25'],
  silver: ['#FFFFFF', '#C2CBD7', '#7E8A9B'],
  gold: ['#FFF2B8', '#F0C04A', '#B07812'],
  platinum: ['#F0FFFF', '#9FE0E6', '#46909F'],
  diamond: ['#C9F6FF', '#E3B8FF', '#7470EE'],
};

// Keyed by kind, except that each seasonal badge has its own enamel.
export const MEDAL_ENAMELS = {
  streak: ['#FF8F45', '#CC2427'],
  goalDays: ['#22C3C9', '#075E78'],
  distance: ['#4AA9FF', '#1540BE'],
  walks: ['#8CC63F', '#23691F'],
  daySteps: ['#2FCB85', '#05683F'],
  record: ['#FF6584', '#A30F3C'],
  challenges: ['#A883FF', '#4C23B8'],
  workouts: ['#F767B0', '#96135F'],
  plans: ['#7C8CFF', '#2B2F9E'],
  ramadan: ['#5645C4', '#150E48'],
  'eid-al-fitr': ['#1BA58C', '#06423C'],
  'eid-al-adha': ['#C2475C', '#500F26'],
};

export const MEDAL_HIGHLIGHT = '#FFFFFF';

export const LOCKED_MEDAL_COLORS = {
  dark: {
    metal: ['#3D4859', '#2D3745', '#222B37'],
    enamel: ['#1E2631', '#161C25'],
    glyph: '#8490A2',
  },
  light: {
    metal: ['#E2E7ED', '#CDD4DD', '#B7C0CC'],
    enamel: ['#F0F3F6', '#E2E7ED'],
    glyph: '#5D6877',
  },
};

export const LEVEL_EMBLEM_COLORS = {
  metal: ['#F1EBFF', '#C4B2FF', '#8468E0'],
  enamel: ['#9272FF', '#5530CC'],
};
