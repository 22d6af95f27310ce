// Instructions and form cues. Arabic texts write a gendered word as {masculine|feminine}.
import cardio from '../../data/exerciseInstructions/cardio.json';
import core from '../../data/exerciseInstructions/core.json';
import legs from '../../data/exerciseInstructions/legs.json';
import stretching from '../../data/exerciseInstructions/stretching.json';
import upperBody from '../../data/exerciseInstructions/upperBody.json';
import warmUp from '../../data/exerciseInstructions/warmUp.json';
import { getLocalizedField } from './localizedField';

const TEXTS_BY_KEY = { ...warmUp, ...legs, ...core, ...upperBody, ...cardio, ...stretching };
const GENDERED_WORD_PATTERN = /\{([^|]+)\|([^}]+)\}/g;

/** Returns { instructions, formCue } in `language`, addressed to `sex`. */
export function getExerciseGuidance(exerciseKey, { language, sex }) {
  const texts = TEXTS_BY_KEY[exerciseKey];
  const inflectText = (text) => text.replace(GENDERED_WORD_PATTERN, sex === 'female' ? '$2' : '$1');
  return {
    instructions: getLocalizedField(texts, 'instructions', language).map(inflectText),
    formCue: inflectText(getLocalizedField(texts, 'formCue', language)),
  };
}
