// Both characters facing the viewer, as parts in drawing order.
import { interpolateVector, rotatePoint, subtractPoints, transformPoint } from '../geometry.mjs';
import { createEllipse, parsePath } from '../paths.mjs';
import { SIDES } from '../rig.mjs';
import { addReflection, fillPath, mirrorShape, outlinePath, strokePath } from '../shapes.mjs';
import { createArmParts, createFrontShoeParts, createTrouserParts } from './limbs.mjs';
import { PALETTES } from './palettes.mjs';
import { skinTorsoShape } from './torso.mjs';

const HEM_LENGTH = 54;

// The tunic runs from the waist along the outside of each thigh, and its hem hangs between them.
function createSkirtPath({ bones }) {
  const { pelvis } = bones;
  const convertThighPoint = (side, [x, y]) => {
    const worldPoint = transformPoint(bones[`thigh${side}`], [side === 0 ? x : -x, y]);
    return rotatePoint(subtractPoints(worldPoint, pelvis.position), -pelvis.rotation);
  };
  const [first, second] = SIDES.map((side) => {
    const innerHem = convertThighPoint(side, [-24, HEM_LENGTH + 4]);
    return {
      hip: convertThighPoint(side, [19, 10]).join(' '),
      hem: convertThighPoint(side, [19.5, HEM_LENGTH]).join(' '),
      control: interpolateVector(innerHem, [side === 0 ? 60 : -60, 62], 0.3).join(' '),
    };
  });
  return parsePath(
    `M-20 -24 L20 -24 L26 -20 Q${first.hip} ${first.hem} C${first.control} ${second.control} ${second.hem}
    Q${second.hip} -26 -20 Z`,
  );
}

function createWomanParts(colors) {
  const tunic = fillPath(
    colors.top,
    `M-29 0 C-28 -14 -24.5 -28 -24.5 -42 C-24.5 -56 -28 -70 -28 -84 L-28 -98 L-9 -105 L9 -105
    L28 -98 L28 -84 C28 -70 24.5 -56 24.5 -42 C24.5 -28 28 -14 29 0 Z`,
  );
  const drape = [
    outlinePath(
      colors.hijabShade,
      colors.hijabLine,
      'M-16 -26 Q-19 -16 -25 -10 C-23 6 -10 20 3 24 C15 16 24 4 25 -10 Q19 -16 16 -26 Z',
    ),
    strokePath(colors.hijabLine, 1.1, 'M-8 9 Q8 10 18 -6'),
  ];
  const head = [
    outlinePath(
      colors.hijab,
      colors.hijabLine,
      'M0 -50 C14 -50 22 -39 22 -25 C22 -8 14 8 0 8 C-14 8 -22 -8 -22 -25 C-22 -39 -14 -50 0 -50 Z',
    ),
    fillPath(colors.top, 'M-14.6 -24 C-15 -47 15 -47 14.6 -24 Z'),
    fillPath(
      colors.skin,
      'M0 -36.5 C8 -36.5 14.6 -32 14.6 -24 C14.6 -13 8 -4.5 0 -4.5 C-8 -4.5 -14.6 -13 -14.6 -24 C-14.6 -32 -8 -36.5 0 -36.5 Z',
    ),
    ...addReflection(fillPath(colors.eyes, createEllipse([6, -23.5], 1.5, 1.8))),
    ...addReflection(strokePath(colors.eyes, 1, 'M3.4 -28 Q6.4 -29.6 9.4 -27.6')),
    strokePath(colors.skinShade, 1.1, 'M-1.6 -17.4 Q0 -16.2 1.6 -17.4'),
    strokePath(colors.lips, 1.4, 'M-4.4 -13 Q0 -9.2 4.4 -13'),
  ];
  return {
    torso: [
      { bone: 'pelvis', shapes: [fillPath(colors.top, createSkirtPath), skinTorsoShape(tunic)] },
    ],
    head: [
      { bone: 'chest', shapes: drape },
      { bone: 'head', shapes: head },
    ],
  };
}

function createManParts(colors) {
  const shirt = fillPath(
    colors.top,
    `M-29.5 -2 C-28.5 -15 -26.5 -28 -26.5 -42 C-26.5 -56 -30 -70 -30 -84 L-29 -99 L-10 -105 L10 -105
    L29 -99 L30 -84 C30 -70 26.5 -56 26.5 -42 C26.5 -28 28.5 -15 29.5 -2 Q0 4 -29.5 -2 Z`,
  );
  const neck = [
    fillPath(colors.skinShade, 'M-8.5 -28 L8.5 -28 L9.5 -16 C7 -5 -7 -5 -9.5 -16 Z'),
    strokePath(colors.topShade, 2.8, 'M10.4 -16 C7.5 -4.5 -7.5 -4.5 -10.4 -16'),
  ];
  const head = [
    ...addReflection(fillPath(colors.skinShade, createEllipse([17, -26], 3.2, 4.8))),
    fillPath(
      colors.hair,
      `M-16.4 -26 C-21 -42 -14 -51 -3 -52 C3 -52.5 9 -55 13 -50 C20 -47 19 -36 16.4 -26
      C16.4 -11 10 -1 0 -1 C-10 -1 -16.4 -11 -16.4 -26 Z`,
    ),
    fillPath(
      colors.skin,
      `M-14.2 -27 Q-14 -36 -10.5 -40.5 Q1 -37.5 10.5 -41 Q14 -36 14.2 -27 Q13 -18 8.5 -16.5
      Q0 -20.5 -8.5 -16.5 Q-13 -18 -14.2 -27 Z`,
    ),
    ...addReflection(fillPath(colors.eyes, createEllipse([6.2, -28], 1.5, 1.8))),
    ...addReflection(strokePath(colors.hair, 1.5, 'M3.4 -32.6 Q6.6 -34.2 9.8 -32.4')),
    strokePath(colors.skinShade, 1.2, 'M-2 -22 Q0 -20.6 2 -22'),
    fillPath(colors.lips, 'M-5.2 -14.4 Q0 -13.2 5.2 -14.4 C3.6 -9.4 -3.6 -9.4 -5.2 -14.4 Z'),
  ];
  return {
    torso: [
      {
        bone: 'pelvis',
        shapes: [
          fillPath(colors.near.trousers, createEllipse([0, 0], 27, 17)),
          skinTorsoShape(shirt),
        ],
      },
    ],
    head: [
      { bone: 'chest', shapes: neck },
      { bone: 'head', shapes: head },
    ],
  };
}

export function createFrontViewParts({ sex, handShape }) {
  const palette = PALETTES[sex];
  const { torso, head } = sex === 'female' ? createWomanParts(palette) : createManParts(palette);
  const colors = { ...palette.near, sleeve: palette.frontSleeve };

  function createBothSides(createParts) {
    return SIDES.flatMap((side) =>
      createParts({ sex, handShape, side, colors, hipRadius: 16.5 }).map((part) =>
        side === 0 ? part : { ...part, shapes: part.shapes.map(mirrorShape) },
      ),
    );
  }

  const armParts = createBothSides(createArmParts);
  const isUpperArm = (part) => part.bone.startsWith('upperArm');

  return [
    ...createBothSides(createTrouserParts),
    ...createBothSides(createFrontShoeParts),
    ...torso,
    ...armParts.filter(isUpperArm),
    ...head,
    ...armParts.filter((part) => !isUpperArm(part)),
  ];
}
