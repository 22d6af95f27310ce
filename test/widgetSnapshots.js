// Builds widget snapshots through the real services.
import { startServices } from './startServices';
import { createSamplesByDate } from './stepSamples';

/** A two-day streak, and 6,000 of 8,000 steps in 60 minutes on Wednesday 2027-01-13. */
export const WIDGET_SCENARIO = {
  installDate: '2027-01-09',
  stepSamples: createSamplesByDate({
    '2027-01-10': 2000,
    '2027-01-11': 9000,
    '2027-01-12': 8000,
    '2027-01-13': 6000,
  }),
};

/** `scenario` overrides the fields of WIDGET_SCENARIO. */
export async function createWidgetSnapshot(scenario) {
  const { services } = await startServices({ ...WIDGET_SCENARIO, ...scenario });
  return services.widgets.buildSnapshot();
}

/** Resolves with a snapshot in `language` that has no days and the notice called `noticeKind`. */
export async function createNoticeSnapshot(noticeKind, language) {
  const scenarios = {
    onboarding: { settings: null },
    locked: { permissions: { health: 'denied' } },
    outdated: { healthStoreMode: 'failing' },
  };
  const { services } = await startServices(scenarios[noticeKind]);
  await services.settings.updateSettings({ language });
  return services.widgets.buildSnapshot();
}

/** [noticeKind, language, title, message] for every notice. */
export const NOTICE_CASES = [
  ['onboarding', 'ar', 'أهلًا بك في ممشى', 'تظهر خطواتك هنا بعد إعداد التطبيق'],
  ['onboarding', 'en', 'Meet Mamsha', 'Set up the app to see your steps here'],
  ['locked', 'ar', 'بانتظار إذنك', 'اضغط للسماح بقراءة خطواتك'],
  ['locked', 'en', 'Access needed', 'Tap to let Mamsha read your steps'],
  ['outdated', 'ar', 'حان وقت التحديث', 'اضغط لعرض أحدث خطواتك'],
  ['outdated', 'en', 'Time to refresh', 'Tap to bring your steps up to date'],
];

/** The texts of a medium widget for WIDGET_SCENARIO: each row from left to right. */
export const MEDIUM_WIDGET_TEXTS = {
  en: [
    ...['6,000', 'of 8,000 steps', '\u206860 of 30 min\u2069', '\u20682 days\u2069', 'Streak'],
    ...['Sat', 'Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri'],
  ],
  ar: [
    ...['\u2068يومان\u2069', 'سلسلتك', '6,000', 'من 8,000 خطوة', '\u206860 من 30 دقيقة\u2069'],
    ...['جمعة', 'خميس', 'أربعاء', 'ثلاثاء', 'اثنين', 'أحد', 'سبت'],
  ],
};
