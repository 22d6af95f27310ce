// Draws one card of a story at CARD_SIZE, in the scale and theme of its parent.
import { CARD_GUTTER, CARD_SIZE, STORY_THEMES } from '../../constants/stories';
import { CanvasView } from './canvas';
import BadgesCard from './cards/BadgesCard';
import BestDayCard from './cards/BestDayCard';
import BestMonthCard from './cards/BestMonthCard';
import BestWeekCard from './cards/BestWeekCard';
import BestWeekdayCard from './cards/BestWeekdayCard';
import ClosingCard from './cards/ClosingCard';
import DistanceCard from './cards/DistanceCard';
import LevelReachedCard from './cards/LevelReachedCard';
import RamadanCard from './cards/RamadanCard';
import SevenDaysCard from './cards/SevenDaysCard';
import SingleBadgeCard from './cards/SingleBadgeCard';
import WeekStreakCard from './cards/WeekStreakCard';
import WeekTotalCard from './cards/WeekTotalCard';
import WorkoutsCard from './cards/WorkoutsCard';
import YearStreakCard from './cards/YearStreakCard';
import YearTotalCard from './cards/YearTotalCard';

const CARD_TYPES = {
  weekTotal: { Content: WeekTotalCard, hue: 'green' },
  sevenDays: { Content: SevenDaysCard, hue: 'teal' },
  weekStreak: { Content: WeekStreakCard, hue: 'orange' },
  yearTotal: { Content: YearTotalCard, hue: 'green' },
  bestMonth: { Content: BestMonthCard, hue: 'purple' },
  bestWeek: { Content: BestWeekCard, hue: 'teal' },
  bestWeekday: { Content: BestWeekdayCard, hue: 'teal' },
  yearStreak: { Content: YearStreakCard, hue: 'orange' },
  ramadan: { Content: RamadanCard, hue: 'navy' },
  level: { Content: LevelReachedCard, hue: 'indigo' },
  distance: { Content: DistanceCard, hue: 'blue' },
  bestDay: { Content: BestDayCard, hue: 'magenta' },
  workouts: { Content: WorkoutsCard, hue: 'red' },
  badges: { Content: BadgesCard, hue: 'gold' },
  badge: { Content: SingleBadgeCard, hue: 'gold' },
  summary: { Content: ClosingCard, hue: 'green' },
};

export function getCardTheme(card) {
  return STORY_THEMES[CARD_TYPES[card.type].hue];
}

export default function StoryCard({ card: { type, ...figures } }) {
  const { Content } = CARD_TYPES[type];

  return (
    <CanvasView style={styles.card}>
      <Content {...figures} />
    </CanvasView>
  );
}

const styles = {
  card: {
    ...CARD_SIZE,
    justifyContent: 'space-between',
    paddingHorizontal: CARD_GUTTER,
    paddingVertical: 8,
  },
};
