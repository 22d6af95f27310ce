// Location for GPS walks, on the when-in-use permission only.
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
  ],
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
