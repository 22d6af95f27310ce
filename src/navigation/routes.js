// Every screen of the app. getComponent defers a screen's modules until it first opens.

export const TAB_ROUTES = [
  {
    name: 'Today',
    icon: 'footsteps',
    getComponent: () => require('../screens/Today/TodayScreen').default,
  },
];

export const STACK_ROUTES = [
  { name: 'DayDetail', getComponent: () => require('../screens/Today/DayDetailScreen').default },
];

export const ONBOARDING_ROUTE = {
  name: 'Onboarding',
  getComponent: () => require('../screens/Onboarding/OnboardingScreen').default,
};
