// The icon and hue that tell the two challenge periods apart.
export const PERIOD_STYLES = {
  week: { icon: 'trophy', color: 'amber' },
  month: { icon: 'calendar', color: 'purple' },
};
