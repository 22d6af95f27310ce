// Library search over both languages' names and the colloquial keywords.
import { EXERCISE_LIBRARY } from './exercises';

// Diacritics, tatweel, the standalone hamza, direction marks, hyphens and apostrophes.
const IGNORED_CHARACTERS = /[\u064B-\u065F\u0670\u0640\u0621\u061C\u200B-\u200F'’-]/g;
const DEFINITE_ARTICLE_PATTERN = /^ال(?=..)/;

function normalizeSpelling(text) {
  return text
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[أإآٱ]/g, 'ا')
    .replace(/[ىئی]/g, 'ي')
    .replace(/ؤ/g, 'و')
    .replace(/ة/g, 'ه')
    .replace(/ک/g, 'ك');
}

/** Returns the exercises that contain every word of `query`. A null `bodyArea` means all areas. */
export function filterLibrary({ query = '', bodyArea = null, isJumpingExcluded = false }) {
  const words = normalizeSpelling(query)
    .split(/\s+/)
    .map((word) => word.replace(DEFINITE_ARTICLE_PATTERN, ''));

  return EXERCISE_LIBRARY.filter((exercise) => {
    if (bodyArea && exercise.bodyArea !== bodyArea) return false;
    if (isJumpingExcluded && exercise.hasJumping) return false;
    const text = normalizeSpelling(`${exercise.nameAr} ${exercise.nameEn} ${exercise.keywords}`);
    return words.every((word) => text.includes(word));
  });
}
