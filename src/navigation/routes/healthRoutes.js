const getWeightPlanScreen = () => require('../../screens/Health/WeightPlanScreen').default;

export const HEALTH_ROUTES = [
  { name: 'Weight', getComponent: () => require('../../screens/Health/WeightScreen').default },
  { name: 'WeightPlan', getComponent: getWeightPlanScreen },
  { name: 'WeightPlanEditor', getComponent: getWeightPlanScreen },
];
