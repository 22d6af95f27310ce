// Both characters in profile, facing +x, as parts in drawing order.
import { addPoints, interpolateVector, rotatePoint, unwrapAngle } from '../geometry.mjs';
import { createCapsule, createEllipse, deformPath, parsePath } from '../paths.mjs';
import { SIDES } from '../rig.mjs';
import { fillPath, outlinePath, strokePath } from '../shapes.mjs';
import { createArmParts, createSideShoeParts, createTrouserParts } from './limbs.mjs';
import { PALETTES } from './palettes.mjs';
import { skinTorsoShape } from './torso.mjs';

// The tunic spans both thighs, so it stays one garment when the legs part.
function createSkirtPath({ bones }) {
  const rotations = SIDES.map((side) =>
    unwrapAngle(bones[`thigh${side}`].rotation - bones.pelvis.rotation, -60),
  );
  const [frontRotation, rearRotation] = [Math.min(...rotations), Math.max(...rotations)];
  const rearHem = rotatePoint([-21, 54], rearRotation);
  const frontHem = rotatePoint([22.5, 54], frontRotation);
  const hemControl = addPoints(
    interpolateVector(rearHem, frontHem, 0.5),
    rotatePoint([0, (rearRotation - frontRotation) * 0.5], (rearRotation + frontRotation) / 2),
  );
  const [start, rear, control, front, end] = [
    rotatePoint([-22, 0], rearRotation),
    rearHem,
    hemControl,
    frontHem,
    rotatePoint([23, 0], frontRotation),
  ].map((point) => point.join(' '));
  return parsePath(`M${start} L${rear} Q${control} ${front} L${end} Z`);
}

function createWomanParts(colors) {
  const tunic = fillPath(
    colors.top,
    `M-23 0 C-23 -14 -19 -24 -19 -38 C-19 -50 -21 -62 -21 -74 C-21 -88 -17 -98 -9 -104 L9 -101
    C17 -94 23 -82 23 -68 C23 -57 21.5 -47 21.5 -36 C21.5 -24 23 -12 23 0 C23 30 -23 30 -23 0 Z`,
  );
  const body = [
    {
      bone: 'thigh0',
      shapes: [
        fillPath(colors.top, 'M-23 0 C-23 -30 23 -30 23 0 L21.5 54 Q0 57 -21.5 54 Z'),
        fillPath(colors.topShade, 'M-21.6 50 Q0 53 21.6 50 L21.5 54.5 Q0 57.5 -21.5 54.5 Z'),
      ],
    },
    { bone: 'pelvis', shapes: [skinTorsoShape(tunic)] },
    {
      bone: 'chest',
      shapes: [
        outlinePath(
          colors.hijabShade,
          colors.hijabLine,
          `M-13 -27 Q-18 -14 -21 1 C-10 0 0 4 8 12 Q16 20 24 22 C26.5 6 21 -10 14 -25 Z`,
        ),
        strokePath(colors.hijabLine, 1.1, 'M6 -6 Q13 4 20 7'),
      ],
    },
    {
      bone: 'head',
      shapes: [
        outlinePath(
          colors.hijab,
          colors.hijabLine,
          `M3 -49 C-14 -49 -23 -37 -21.5 -23 C-20.5 -14 -15 -9 -14.5 0 Q0 11 16 4
          C20 -4 23 -14 23.5 -27 C24 -40 17 -49 3 -49 Z`,
        ),
        fillPath(colors.top, 'M21.5 -39.5 C10 -40 3 -32 4.5 -21 L23.6 -33 Z'),
        fillPath(
          colors.skin,
          `M23.2 -34.5 Q24.6 -30 24.2 -26.5 L27.4 -20.2 Q27.6 -18.6 24.4 -17.8 Q24.4 -12 22.6 -8
          Q21 -4.6 16.5 -5.4 C9 -7.5 4.5 -14 4.5 -21 C5.5 -29 13 -34 23.2 -34.5 Z`,
        ),
        fillPath(colors.eyes, createEllipse([19.2, -24.6], 1.3, 1.7)),
        strokePath(colors.eyes, 1, 'M16 -28.2 Q19 -29.8 21.8 -28.8'),
        strokePath(colors.lips, 1.2, 'M19 -14.4 Q21 -12.8 23.4 -13.2'),
        strokePath(colors.hijabShade, 1.4, 'M-11 -25 C-9 -12 -1 -3 11 0'),
      ],
    },
  ];
  return {
    betweenLegs: [{ bone: 'pelvis', shapes: [fillPath(colors.topShade, createSkirtPath)] }],
    body,
  };
}

function createManParts(colors) {
  const shirt = fillPath(
    colors.top,
    `M-22.5 -6 C-22 -17 -19.5 -27 -19.5 -38 C-19.5 -50 -22 -62 -22 -74 C-22 -88 -18 -99 -10 -105
    L10 -99 C18 -93 23.5 -82 23.5 -70 C23.5 -58 21.5 -48 21.5 -37 C21.5 -28 22 -19 22.5 -10
    Q0 -3 -22.5 -6 Z`,
  );
  const neckPath = deformPath(createCapsule(22, 8.5, 9), (point) => addPoints(point, [0, -18]));
  const body = [
    { bone: 'head', shapes: [fillPath(colors.skinShade, neckPath)] },
    {
      bone: 'pelvis',
      shapes: [fillPath(colors.near.trousers, createEllipse([0, -2], 21)), skinTorsoShape(shirt)],
    },
    { bone: 'chest', shapes: [strokePath(colors.topShade, 3, 'M-9.5 -16.2 Q0 -15 9.5 -10.5')] },
    {
      bone: 'head',
      shapes: [
        fillPath(
          colors.skin,
          `M-13 -30 C-13 -42 -5 -47 4 -47 C14 -47 20.5 -41 20.5 -29.5 L24.5 -22.2
          Q24.8 -20.4 21 -19.6 L20.5 -10 Q19 -4 12 -5 C2 -6 -13 -14 -13 -30 Z`,
        ),
        fillPath(
          colors.hair,
          `M-9.5 -13.5 C-15 -19 -19 -28 -17 -37 C-15 -48 -4 -52 7 -51 C13 -50.5 18 -52.5 21.5 -50
          C25 -46 23 -40.5 19.5 -39 Q14 -40.5 10 -39 Q7 -35 6.5 -27 Q8 -20.5 12.5 -19
          Q17 -19.8 21.6 -18.6 L22 -9 Q21.5 -1.5 14 -2 C6 -3 1 -10 1 -19 L-3 -22 Q-4 -16 -9.5 -13.5 Z`,
        ),
        fillPath(colors.skin, createEllipse([-0.5, -25], 3.6, 5)),
        fillPath(colors.eyes, createEllipse([16, -28.6], 1.3, 1.7)),
        strokePath(colors.hair, 1.5, 'M13 -32.6 Q16 -34 19 -33'),
        strokePath(colors.skin, 1.8, 'M16 -14.8 Q18.4 -13.2 21 -13.8'),
      ],
    },
  ];
  return { betweenLegs: [], body };
}

export function createSideViewParts({ sex, handShape }) {
  const palette = PALETTES[sex];
  const near = { sex, handShape, side: 0, colors: palette.near };
  const far = { sex, handShape, side: 1, colors: palette.far };
  const { betweenLegs, body } =
    sex === 'female' ? createWomanParts(palette) : createManParts(palette);

  return [
    ...createArmParts(far),
    ...createTrouserParts({ ...far, hipRadius: 17.5 }),
    ...createSideShoeParts(far),
    ...betweenLegs,
    ...createTrouserParts({ ...near, hipRadius: 20 }),
    { bone: 'thigh0', shapes: [strokePath(palette.near.stripe, 2.2, 'M0 4 L0 80')] },
    { bone: 'shin0', shapes: [strokePath(palette.near.stripe, 2.2, 'M0 0 L0 65')] },
    ...createSideShoeParts(near),
    ...body,
    ...createArmParts(near),
  ];
}
