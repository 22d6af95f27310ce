// Every exercise by key, as
// { view, keyframes, still, silhouette?, props, stillProps, hasMat, handShape }.
import { FRONT_STANDING, HAND_ON_HIP } from './basePoses.mjs';
import { CARDIO_EXERCISES } from './cardio.mjs';
import { CORE_EXERCISES } from './core.mjs';
import { LEG_EXERCISES } from './legs.mjs';
import { bendArm } from './limbPoses.mjs';
import { STRETCHING_EXERCISES } from './stretching.mjs';
import { UPPER_BODY_EXERCISES } from './upperBody.mjs';
import { WARM_UP_EXERCISES } from './warmUp.mjs';

const DEFAULTS = { view: 'side', props: [], stillProps: [], hasMat: false, handShape: 'open' };

export const EXERCISES = Object.fromEntries(
  Object.entries({
    ...WARM_UP_EXERCISES,
    ...LEG_EXERCISES,
    ...CORE_EXERCISES,
    ...UPPER_BODY_EXERCISES,
    ...CARDIO_EXERCISES,
    ...STRETCHING_EXERCISES,
  }).map(([key, exercise]) => [
    key,
    { ...DEFAULTS, still: exercise.keyframes[0].pose, ...exercise },
  ]),
);

/** The waving figure that onboarding shows. */
export const PORTRAIT = {
  ...DEFAULTS,
  view: 'front',
  still: { ...FRONT_STANDING, nod: -4, arms: [bendArm(36, 132, -6), HAND_ON_HIP] },
};
