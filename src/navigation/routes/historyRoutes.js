export const HISTORY_ROUTES = [
  { name: 'History', getComponent: () => require('../../screens/History/HistoryScreen').default },
  { name: 'RestDays', getComponent: () => require('../../screens/History/RestDaysScreen').default },
  {
    name: 'RamadanMode',
    getComponent: () => require('../../screens/History/RamadanModeScreen').default,
  },
];
