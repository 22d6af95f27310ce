// A horizontal swipe turns the cards, so it must not also close the screen.
const STORY_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false };

function createPeriodRoute(name, period) {
  return {
    name,
    getComponent: () => require('../../screens/Stories/PeriodStoryScreen').default,
    initialParams: { period },
    options: STORY_OPTIONS,
  };
}

export const STORY_ROUTES = [
  createPeriodRoute('WeekReview', 'week'),
  createPeriodRoute('YearStory', 'year'),
  {
    name: 'BadgeStory',
    getComponent: () => require('../../screens/Stories/BadgeStoryScreen').default,
    options: STORY_OPTIONS,
  },
];
