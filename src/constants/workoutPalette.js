// Theme colour keys of the workout feature.

export const DIFFICULTY_HUES = { easy: 'green', medium: 'amber', hard: 'red' };

export const PHASE_HUES = { ready: 'minutes', exercise: 'accent', rest: 'indigo' };
