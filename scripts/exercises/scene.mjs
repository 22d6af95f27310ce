// Combines a character with the props and floor of an exercise, and measures the result.
import { createFrontViewParts } from './characters/frontView.mjs';
import { createSideViewParts } from './characters/sideView.mjs';
import { rotatePoint } from './geometry.mjs';
import { sampleOutline } from './paths.mjs';
import { createMatShapes, createShadowShapes } from './props.mjs';
import { solvePose } from './rig.mjs';
import { resolvePath } from './shapes.mjs';

export const SEXES = ['female', 'male'];

// The shadow spans the points that are less than this far above the floor.
const SHADOW_CASTER_HEIGHT = 110;
const outlineByPath = new WeakMap();

export function createCharacterParts({ view, handShape }, sex) {
  const createParts = view === 'front' ? createFrontViewParts : createSideViewParts;
  return createParts({ sex, handShape });
}

function getOutline(path) {
  if (!outlineByPath.has(path)) outlineByPath.set(path, sampleOutline(path));
  return outlineByPath.get(path);
}

/** Returns the world-space bounds of `parts` over all `skeletons`, ignoring points above `topY`. */
export function measureBounds(parts, skeletons, topY = -Infinity) {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };

  function includeOutline(outline, { position, rotation }) {
    const [cosine, sine] = rotatePoint([1, 0], rotation);
    for (const point of outline) {
      const x = position[0] + point[0] * cosine - point[1] * sine;
      const y = position[1] + point[0] * sine + point[1] * cosine;
      if (y < topY) continue;
      if (x < bounds.minX) bounds.minX = x;
      if (x > bounds.maxX) bounds.maxX = x;
      if (y < bounds.minY) bounds.minY = y;
      if (y > bounds.maxY) bounds.maxY = y;
    }
  }

  for (const skeleton of skeletons) {
    for (const { bone, shapes } of parts) {
      for (const shape of shapes) {
        includeOutline(getOutline(resolvePath(shape, skeleton)), skeleton.bones[bone]);
      }
    }
  }
  return bounds;
}

/** Returns { parts, bounds } for an image that shows `exercise` in each of `skeletons`. */
export function createScene(exercise, sex, skeletons) {
  const characterParts = createCharacterParts(exercise, sex);
  const { minX, maxX } = measureBounds(
    [{ bone: 'world', shapes: exercise.props }, ...characterParts],
    skeletons,
    exercise.hasMat ? -Infinity : -SHADOW_CASTER_HEIGHT,
  );
  const createFloorShapes = exercise.hasMat ? createMatShapes : createShadowShapes;
  const floorShapes = createFloorShapes(Math.round(minX), Math.round(maxX));
  const parts = [{ bone: 'world', shapes: [...floorShapes, ...exercise.props] }, ...characterParts];
  return { parts, bounds: measureBounds(parts, skeletons) };
}

/** Keeps the filled shapes of `part`, without their colours. */
function removePaint({ bone, shapes }) {
  return { bone, shapes: shapes.filter(({ fill }) => fill).map(({ path }) => ({ path })) };
}

/** The scene of `skeleton` with the stillProps and, as `silhouette`, the exercise's second pose. */
export function createStillScene(exercise, sex, skeleton) {
  const stillExercise = { ...exercise, props: [...exercise.props, ...exercise.stillProps] };
  if (!exercise.silhouette) return createScene(stillExercise, sex, [skeleton]);

  const silhouette = {
    parts: createCharacterParts(exercise, sex).map(removePaint),
    skeleton: solvePose(exercise.silhouette, exercise.view),
  };
  return { ...createScene(stillExercise, sex, [skeleton, silhouette.skeleton]), silhouette };
}
