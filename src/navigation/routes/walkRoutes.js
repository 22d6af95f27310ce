export const WALK_ROUTES = [
  {
    name: 'Walk',
    getComponent: () => require('../../screens/Walk/WalkScreen').default,
    options: { animation: 'slide_from_bottom' },
  },
  { name: 'PastWalks', getComponent: () => require('../../screens/Walk/PastWalksScreen').default },
  {
    name: 'WalkDetail',
    getComponent: () => require('../../screens/Walk/WalkDetailScreen').default,
  },
];
