// The phone's regional preferences. Language and direction come from Settings, not from here.
import { getCalendars } from 'expo-localization';
import { uses24HourClock } from 'react-native-localize';

export const deviceLocale = {
  /** Returns the system's IANA zone, which can differ from the zone that Hermes cached at launch. */
  getTimeZone: () => getCalendars()[0].timeZone,
  uses24HourClock: () => uses24HourClock(),
};
