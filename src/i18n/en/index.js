import common from './common.json';
import healthAccess from './healthAccess.json';
import onboarding from './onboarding.json';
import today from './today.json';

export const ENGLISH_CATALOG = { common, healthAccess, onboarding, today };
