export const HEALTH_ROUTES = [
  { name: 'Weight', getComponent: () => require('../../screens/Health/WeightScreen').default },
  {
    name: 'WeightPlan',
    getComponent: () => require('../../screens/Health/WeightPlanScreen').default,
  },
];
