// The preview's host on a phone (--dev-client). index.web.js is the browser's.
import { reloadAppAsync } from 'expo';

export const readQueryParameter = () => null;
export const reloadPreview = () => reloadAppAsync();
export const prepareHost = () => {};
export const applyHostLocale = () => {};
