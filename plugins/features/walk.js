// Location for GPS walks, on the when-in-use permission only, and the map. Without
// GOOGLE_MAPS_API_KEY, Android draws routes on the grid.
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

module.exports = {
  plugins: [
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
  // expo-task-manager delivers fixes through persisted jobs, but does not declare their permission.
  androidPermissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
  // The app cannot read the manifest's key at run time.
  extra: { hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey) },
  usageDescriptions: {
    ar: {
      NSLocationWhenInUseUsageDescription:
        'يستخدم «ممشى» موقعك أثناء المشي فقط، ليرسم مسارك ويقيس المسافة.',
    },
    en: {
      NSLocationWhenInUseUsageDescription:
        'Mamsha uses your location only during a walk, to draw your route and measure the distance.',
    },
  },
};
