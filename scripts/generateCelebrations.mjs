// Writes the confetti bursts of the celebrations into assets/animations/ as dotLottie files. The
// output is deterministic, and its last frame is empty.
import { mkdir, writeFile } from 'node:fs/promises';
import { strToU8, zipSync } from 'fflate';

const OUTPUT_DIRECTORY = 'assets/animations';
const CANVAS_SIZE = 560;
const CENTER = CANVAS_SIZE / 2;
const FRAME_RATE = 60;
const FRAME_COUNT = 150;
const PARTICLE_COUNT = 56;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

const COLORS_BY_ANIMATION = {
  badge: ['#F5B82E', '#FF8A4D', '#FF6B81', '#4AA9FF', '#2FCB85'],
  goal: ['#2FCB85', '#8CD94F', '#F5B82E', '#3CC8E0', '#FF8A4D'],
  level: ['#9272FF', '#C4A2FF', '#F5B82E', '#F767B0', '#7C8CFF'],
};

const EASE_OUT = { o: { x: 0.1, y: 0.8 }, i: { x: 0.4, y: 1 } };
const EASE_IN = { o: { x: 0.4, y: 0 }, i: { x: 0.8, y: 0.7 } };

function createConstant(value) {
  return { a: 0, k: value };
}

/** A keyframe is [frame, value, easing toward the next keyframe]. */
function createKeyframes(...keyframes) {
  return {
    a: 1,
    k: keyframes.map(([frame, value, easing]) => ({
      t: frame,
      s: [value].flat().map(Math.round),
      ...easing,
    })),
  };
}

function parseColor(hexColor) {
  const channels = hexColor.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
  return createConstant([...channels.map((channel) => Number(channel.toFixed(3))), 1]);
}

/** Returns 0 to 1. Multiples of an irrational `step` spread evenly without a random generator. */
function getSequenceValue(index, step) {
  return ((index + 1) * step) % 1;
}

function createStarShape(pointCount, outerRadius, innerRadius) {
  const vertices = Array.from({ length: pointCount * 2 }, (_, index) => {
    const angle = (Math.PI * index) / pointCount;
    const radius = index % 2 === 0 ? outerRadius : innerRadius;
    return [Math.sin(angle), Math.cos(angle)].map((unit) => Number((unit * radius).toFixed(1)));
  });
  const tangents = vertices.map(() => [0, 0]);
  return { ty: 'sh', ks: createConstant({ c: true, v: vertices, i: tangents, o: tangents }) };
}

const ORIGIN = createConstant([0, 0]);
const PARTICLE_SHAPES = [
  createStarShape(8, 8, 6),
  { ty: 'rc', d: 1, p: ORIGIN, s: createConstant([6, 15]), r: createConstant(2) },
  createStarShape(4, 10, 3),
  { ty: 'el', d: 1, p: ORIGIN, s: createConstant([7, 7]) },
];

function createLayer(shapes, transform) {
  return {
    ty: 4,
    ip: 0,
    op: FRAME_COUNT,
    st: 0,
    sr: 1,
    ks: {
      a: createConstant([0, 0, 0]),
      p: createConstant([CENTER, CENTER, 0]),
      s: createConstant([100, 100, 100]),
      r: createConstant(0),
      ...transform,
    },
    shapes,
  };
}

/** A particle flies out from the centre, then falls and fades. */
function createParticleLayer(index, colors) {
  const angle = 2 * Math.PI * getSequenceValue(index, GOLDEN_RATIO);
  const distance = 115 + 105 * getSequenceValue(index, Math.SQRT2);
  const variation = getSequenceValue(index, Math.sqrt(3));
  const [offsetX, offsetY] = [Math.cos(angle) * distance * 0.9, Math.sin(angle) * distance - 24];
  const startFrame = Math.round(10 * variation);
  const peakFrame = startFrame + 34;
  const endFrame = FRAME_COUNT - 2 - Math.round(36 * getSequenceValue(index, Math.E));
  const scale = 80 + 60 * variation;
  const fill = {
    ty: 'fl',
    c: parseColor(colors[index % colors.length]),
    o: createConstant(100),
    r: 1,
  };

  return createLayer([PARTICLE_SHAPES[index % PARTICLE_SHAPES.length], fill], {
    p: createKeyframes(
      [startFrame, [CENTER, CENTER, 0], EASE_OUT],
      [peakFrame, [CENTER + offsetX, CENTER + offsetY, 0], EASE_IN],
      [endFrame, [CENTER + offsetX * 1.12, CENTER + offsetY + 76, 0]],
    ),
    s: createKeyframes([startFrame, [0, 0, 100], EASE_OUT], [peakFrame, [scale, scale, 100]]),
    r: createKeyframes([startFrame, 0, EASE_IN], [endFrame, 900 * (variation - 0.5)]),
    o: createKeyframes([endFrame - 30, 100, EASE_IN], [endFrame, 0]),
  });
}

function createRingLayer(color) {
  const size = createKeyframes([0, [120, 120], EASE_OUT], [48, [380, 380]]);
  const width = createKeyframes([0, 14, EASE_OUT], [48, 1]);
  return createLayer(
    [
      { ty: 'el', d: 1, p: ORIGIN, s: size },
      { ty: 'st', c: parseColor(color), o: createConstant(100), w: width, lc: 2, lj: 2 },
    ],
    { o: createKeyframes([0, 70, EASE_IN], [36, 0]) },
  );
}

function createAnimation(colors) {
  const layers = [
    ...Array.from({ length: PARTICLE_COUNT }, (_, index) => createParticleLayer(index, colors)),
    createRingLayer(colors[0]),
  ];
  return {
    v: '5.7.0',
    fr: FRAME_RATE,
    ip: 0,
    op: FRAME_COUNT,
    w: CANVAS_SIZE,
    h: CANVAS_SIZE,
    assets: [],
    layers: layers.map((layer, index) => ({ ...layer, ind: index + 1 })),
  };
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, colors] of Object.entries(COLORS_BY_ANIMATION)) {
  const files = {
    'manifest.json': strToU8(JSON.stringify({ version: '1.0', animations: [{ id: name }] })),
    [`animations/${name}.json`]: strToU8(JSON.stringify(createAnimation(colors))),
  };
  const archive = zipSync(files, { level: 9, mtime: new Date(2000, 0, 1) });
  await writeFile(`${OUTPUT_DIRECTORY}/${name}.lottie`, archive);
}
