export const PROGRESS_ROUTES = [
  {
    name: 'BadgeDetail',
    getComponent: () => require('../../screens/Badges/BadgeDetailScreen').default,
  },
  {
    name: 'Challenges',
    getComponent: () => require('../../screens/Badges/ChallengesScreen').default,
  },
];
