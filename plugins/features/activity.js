// HealthKit, Health Connect and the pedometer.
const HEALTH_CONNECT_PERMISSIONS = [
  'READ_STEPS',
  'READ_DISTANCE',
  'READ_ACTIVE_CALORIES_BURNED',
  'READ_FLOORS_CLIMBED',
  'READ_RESTING_HEART_RATE',
  'READ_SLEEP',
  'READ_WEIGHT',
  'READ_EXERCISE',
  'WRITE_WEIGHT',
  'WRITE_EXERCISE',
  'WRITE_EXERCISE_ROUTE',
  'READ_HEALTH_DATA_HISTORY',
  'READ_HEALTH_DATA_IN_BACKGROUND',
];

module.exports = {
  plugins: ['@kingstinct/react-native-healthkit', 'react-native-health-connect', 'expo-sensors'],
  androidPermissions: [
    'android.permission.ACTIVITY_RECOGNITION',
    ...HEALTH_CONNECT_PERMISSIONS.map((name) => `android.permission.health.${name}`),
  ],
  usageDescriptions: {
    ar: {
      NSHealthShareUsageDescription:
        'يقرأ «ممشى» خطواتك ونشاطك ونومك ونبضك ووزنك ومسارات مشيك ليعرضها لك، ولا يرسلها إلى أي جهة.',
      NSHealthUpdateUsageDescription: 'يحفظ «ممشى» حصصك ومسارات مشيك وقياسات وزنك في تطبيق الصحة.',
      NSMotionUsageDescription: 'يستخدم «ممشى» مستشعر الحركة لعدّ خطواتك لحظة بلحظة.',
    },
    en: {
      NSHealthShareUsageDescription:
        'Mamsha reads your steps, activity, sleep, heart rate, weight and walking routes to show them to you. It sends them nowhere.',
      NSHealthUpdateUsageDescription:
        'Mamsha saves your workouts, walking routes and weight entries to Health.',
      NSMotionUsageDescription: 'Mamsha uses the motion sensor to count your steps as you walk.',
    },
  },
};
