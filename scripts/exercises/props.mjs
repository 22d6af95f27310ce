// The floor, wall, chair and motion arrows, as world-space shapes that show on both themes.
import { movePoint } from './geometry.mjs';
import { createEllipse } from './paths.mjs';
import { fillPath, strokePath } from './shapes.mjs';

export const SEAT_HEIGHT = 78;
const CHAIR_DEPTH = 76;
const CHAIR_HEIGHT = 168;

const COLORS = {
  neutral: '#8794A8',
  mat: '#8577D1',
  matEdge: '#6557B0',
  wood: '#B98B5E',
  woodShade: '#916843',
};
const WALL_HEIGHT = 330;
const WALL_THICKNESS = 14;

export function createShadowShapes(minX, maxX) {
  const path = createEllipse([(minX + maxX) / 2, 0], (maxX - minX) / 2 + 26, 8);
  return [{ ...fillPath(COLORS.neutral, path), opacity: 0.22 }];
}

export function createMatShapes(minX, maxX) {
  const [startX, endX] = [minX - 12, maxX + 12];
  return [
    fillPath(COLORS.mat, `M${startX + 10} -8 L${endX - 10} -8 L${endX} 8 L${startX} 8 Z`),
    strokePath(COLORS.matEdge, 3.5, `M${startX + 1} 9 L${endX - 1} 9`),
  ];
}

/** A wall whose surface is at `surfaceX`. It extends towards +x when `extentSign` is 1. */
export function createWallShapes(surfaceX, extentSign, height = WALL_HEIGHT) {
  const rearX = surfaceX + extentSign * WALL_THICKNESS;
  const edgeX = surfaceX + extentSign * 1.5;
  const pathData = `M${surfaceX} 0 L${surfaceX} ${-height} L${rearX} ${-height} L${rearX} 0 Z`;
  return [
    { ...fillPath(COLORS.neutral, pathData), opacity: 0.35 },
    strokePath(COLORS.neutral, 3, `M${edgeX} -1 L${edgeX} ${1 - height}`),
  ];
}

/** A chair in profile whose seat starts at `frontX` and extends towards +x when `extentSign` is 1. */
export function createChairShapes(frontX, extentSign) {
  const formatPoint = (depth, height) => `${frontX + extentSign * depth} ${-height}`;
  const strokeBar = (color, width, from, to) =>
    strokePath(color, width, `M${formatPoint(...from)} L${formatPoint(...to)}`);
  const seatCenterHeight = SEAT_HEIGHT - 4.5;
  const rearJoint = [CHAIR_DEPTH - 6, seatCenterHeight];
  return [
    strokeBar(COLORS.woodShade, 6.5, [12, seatCenterHeight], [8, 2]),
    strokeBar(COLORS.woodShade, 6.5, rearJoint, [CHAIR_DEPTH + 2, 2]),
    strokeBar(COLORS.woodShade, 4, [10, 32], [CHAIR_DEPTH - 2, 32]),
    strokeBar(COLORS.woodShade, 6.5, rearJoint, [CHAIR_DEPTH + 2, CHAIR_HEIGHT - 8]),
    strokeBar(
      COLORS.wood,
      10,
      [CHAIR_DEPTH - 3, CHAIR_HEIGHT - 46],
      [CHAIR_DEPTH + 1, CHAIR_HEIGHT - 5],
    ),
    strokeBar(COLORS.wood, 9, [4.5, seatCenterHeight], rearJoint),
  ];
}

/** A motion arrow along `pathData` that ends at `tip` and points in `direction`. */
export function createArrowShapes(pathData, tip, direction) {
  const [first, second] = [-145, 145].map((angle) => movePoint(tip, direction + angle, 13));
  return [
    strokePath(COLORS.neutral, 4, `${pathData} ${tip.join(' ')}`),
    strokePath(COLORS.neutral, 4, `M${first.join(' ')} L${tip.join(' ')} L${second.join(' ')}`),
  ];
}
