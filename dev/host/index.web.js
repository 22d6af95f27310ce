// The preview's host in a browser: it makes react-native-web behave as a phone does.
import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import { Asset } from 'expo-asset';
import './preview.css';
import { overrideTextRules } from './textRules';

export function readQueryParameter(name) {
  return new URLSearchParams(window.location.search).get(name);
}

export function reloadPreview(queryParameters) {
  const url = new URL(window.location.href);
  for (const [name, value] of Object.entries(queryParameters)) url.searchParams.set(name, value);
  window.location.assign(url);
}

export function prepareHost() {
  // The Lottie player downloads its WebAssembly file from a CDN unless it is given a URL.
  setWasmUrl(
    Asset.fromModule(require('@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm')).uri,
  );
}

export function applyHostLocale({ language, direction }) {
  document.documentElement.lang = language;
  document.documentElement.dir = direction;
  overrideTextRules(Number(readQueryParameter('fontScale') ?? 1));
}
