// The icon and the theme colour of each metric on the Health tab.
export const HEALTH_METRICS = {
  sleep: { icon: 'moon', color: 'indigo' },
  heartRate: { icon: 'heart', color: 'red' },
  weight: { icon: 'scale', color: 'cyan' },
  activity: { icon: 'footsteps', color: 'accent' },
};
