// Library search over both languages' names, the colloquial keywords and the body area.
import KEYWORDS_BY_AREA from '../../data/bodyAreaKeywords.json';
import { EXERCISE_LIBRARY } from './exercises';

// Diacritics, tatweel, the standalone hamza, direction marks, hyphens and apostrophes.
const IGNORED_CHARACTERS = /[\u064B-\u065F\u0670\u0640\u0621\u061C\u200B-\u200F'’-]/g;
const DEFINITE_ARTICLE_PATTERN = /^ال(?=..)/;
// An English plural, or a normalized taa marbuta, which becomes a taa in the dual.
const SUFFIX_PATTERN = /(?<=...|up)(e?s|ه)$/;
const STOP_WORD_PATTERN = /(ال)?تما?رين|exercises?/g;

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

function matchesWord({ nameAr, nameEn, keywords, bodyArea }, word) {
  const areaKeywords = normalizeSpelling(KEYWORDS_BY_AREA[bodyArea]).split(' ');
  return (
    normalizeSpelling(`${nameAr} ${nameEn} ${keywords}`).includes(word) ||
    areaKeywords.some((keyword) => keyword.startsWith(word))
  );
}

/** Returns the exercises that contain every word of `query`. A null `bodyArea` means all areas. */
export function filterLibrary({ query = '', bodyArea = null, isJumpingExcluded = false }) {
  const words = normalizeSpelling(query)
    .replace(STOP_WORD_PATTERN, '')
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => word.replace(DEFINITE_ARTICLE_PATTERN, '').replace(SUFFIX_PATTERN, ''));

  return EXERCISE_LIBRARY.filter((exercise) => {
    if (bodyArea && exercise.bodyArea !== bodyArea) return false;
    if (isJumpingExcluded && exercise.hasJumping) return false;
    return words.every((word) => matchesWord(exercise, word));
  });
}
