// Deformation of the torso's shapes, which are drawn upright in pelvis space.
import { clampNumber } from '../geometry.mjs';
import { deformPath } from '../paths.mjs';
import { bendSpinePoint } from '../rig.mjs';

const TORSO_HEIGHT = 104;
const MAX_BREATH_EXPANSION = 0.09;

/** Returns `shape` with a path that follows the skeleton's curl and widens with its breath. */
export function skinTorsoShape(shape) {
  return {
    ...shape,
    path: ({ curl, breath }) =>
      deformPath(shape.path, ([x, y]) => {
        const ribWeight = Math.sin(Math.PI * clampNumber(-y / TORSO_HEIGHT, 0, 1));
        return bendSpinePoint([x * (1 + MAX_BREATH_EXPANSION * breath * ribWeight), y], curl);
      }),
  };
}
