// A shape is { path, fill?, stroke?, strokeWidth?, opacity? }. Its path is a path object, or a
// function of the skeleton where it deforms. A part is { bone, shapes }, drawn in that bone's space.
import { deformPath, parsePath } from './paths.mjs';

export const OUTLINE_WIDTH = 1.1;

function normalizePath(path) {
  return typeof path === 'string' ? parsePath(path) : path;
}

export function fillPath(fill, path) {
  return { path: normalizePath(path), fill };
}

export function strokePath(stroke, strokeWidth, path) {
  return { path: normalizePath(path), stroke, strokeWidth };
}

/** A filled shape with a hairline, which keeps a pale fill visible on a white card. */
export function outlinePath(fill, stroke, path) {
  return { ...strokePath(stroke, OUTLINE_WIDTH, path), fill };
}

export function mirrorShape(shape) {
  return { ...shape, path: deformPath(shape.path, ([x, y]) => [-x, y]) };
}

export function addReflection(shape) {
  return [shape, mirrorShape(shape)];
}

export function resolvePath({ path }, skeleton) {
  return typeof path === 'function' ? path(skeleton) : path;
}
