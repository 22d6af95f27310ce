// SVG markup for the Android widgets. Each function returns the elements of one drawing.
import { cross, range } from 'd3-array';
import brandMark from '../../constants/brandMark.json';

const LATTICE_STAR_SIZE = 40;
// brandMark.starPath spans 4 to 96 of a 100-unit square.
const STAR_PATH_SIZE = 92;

// Paths in a 24-unit square: `fill` is painted solid and `stroke` as a line.
const GLYPHS = {
  check: { stroke: 'M5.5 12.5l4.5 4.5 8.5-9.5' },
  cup: {
    fill: 'M4 6h12v7a4 4 0 0 1-4 4H8a4 4 0 0 1-4-4z',
    stroke: 'M16 7.5h1.5a2.5 2.5 0 0 1 0 5H16M4 20h13',
  },
  flame: {
    fill: 'M11 1.5c4.5 2 9 7 9 12.5a8 8 0 0 1-16 0c0-2.5 1-4.5 2.5-6 .3 1.3 1 2.2 2 2.5C8.5 7 11.5 5.5 11 1.5zM12 12.5c-1.5 1.5-3 3-3 4.7a3 3 0 0 0 6 0c0-1.7-1.5-3.2-3-4.7z',
  },
  lock: {
    fill: 'M7 10h10a2.5 2.5 0 0 1 2.5 2.5v6A2.5 2.5 0 0 1 17 21H7a2.5 2.5 0 0 1-2.5-2.5v-6A2.5 2.5 0 0 1 7 10z',
    stroke: 'M8.3 10V7.2a3.7 3.7 0 0 1 7.4 0V10',
  },
  refresh: { stroke: 'M19 14.5a7.4 7.4 0 1 1-1-6.8l1 1.3M19.5 4v5.2h-5.2' },
};

/** Draws the glyph called `name`, `size` units wide, at the centre of a 100-unit square. */
export function drawGlyph(name, color, size = 100) {
  const { fill, stroke } = GLYPHS[name];
  const offset = (100 - size) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${size / 24})">
    ${fill ? `<path d="${fill}" fill="${color}" fill-rule="evenodd"/>` : ''}
    ${stroke ? `<path d="${stroke}" stroke="${color}" stroke-width="2.6"/>` : ''}
  </g>`;
}

/** Draws a ring in a 100-unit square. It fills clockwise from the top until `progress` is 1. */
export function drawRing({ diameter, strokeWidth, progress, gradient, trackColor = gradient[1] }) {
  const radius = (diameter - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = `cx="50" cy="50" r="${radius}" stroke-width="${strokeWidth}"`;
  const track = `<circle ${circle} stroke="${trackColor}" stroke-opacity="0.16"/>`;
  if (progress === 0) return track;

  const gradientId = `ring${diameter}`;
  return `${track}
    <linearGradient id="${gradientId}" x1="1" y1="0" x2="0" y2="0">
      <stop offset="0" stop-color="${gradient[0]}"/><stop offset="1" stop-color="${gradient[1]}"/>
    </linearGradient>
    <circle ${circle} stroke="url(#${gradientId})" transform="rotate(-90 50 50)"
      stroke-dasharray="${circumference * Math.min(1, progress)} ${circumference}"/>`;
}

/** Draws the eight-point star in a 100-unit square. */
export function drawStar(color) {
  return `<path d="${brandMark.starPath}" fill="${color}" stroke="${color}" stroke-width="5"/>`;
}

/** Draws the app's mark in a 100-unit square. */
export function drawBrandMark({ accent, surface }) {
  const { cx, cy, r } = brandMark.sun;
  return `${drawStar(accent)}
    <path d="${brandMark.trackPath}" fill="${surface}"/>
    <circle cx="${cx}" cy="${cy}" r="${r}" fill="${surface}"/>`;
}

/** Draws the star lattice over the whole `canvas`, fading out from its top end corner. */
export function drawLattice({ palette, isRtl, width, height }) {
  const radius = Math.min(width, height);
  const offsets = range(0, radius, LATTICE_STAR_SIZE);
  const stars = cross(offsets, offsets, (x, y) => {
    const left = isRtl ? x : width - x - LATTICE_STAR_SIZE;
    const opacity = 0.2 * Math.max(0, 1 - Math.hypot(x, y) / radius) ** 1.5;
    return `<path d="${brandMark.starPath}" stroke-opacity="${opacity.toFixed(3)}"
      transform="translate(${left} ${y}) scale(${LATTICE_STAR_SIZE / STAR_PATH_SIZE})"/>`;
  });
  return `<g stroke="${palette.accent}" stroke-width="2">${stars.join('')}</g>`;
}
