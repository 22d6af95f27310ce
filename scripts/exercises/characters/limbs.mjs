// The parts of one arm and one leg. Each is drawn hanging down from its joint.
import { createCapsule, createEllipse } from '../paths.mjs';
import { LENGTHS } from '../rig.mjs';
import { addReflection, fillPath, OUTLINE_WIDTH, outlinePath, strokePath } from '../shapes.mjs';

const HAND_PATHS = {
  open: `M-4.8 0 C-4.8 -6 4.8 -6 4.8 0 Q8 4 9.2 11 C9.4 14 6.4 14 4.4 10
    Q3.6 18 0.6 22.5 C-1.4 25.5 -5 24.5 -5.4 20 Q-6.4 9 -4.8 0 Z`,
  fist: `M-4.8 0 C-4.8 -6 4.8 -6 4.8 0 Q9 4 8.2 10 Q8 17 1.5 17 Q-6.6 17.5 -6.6 11 Q-6.6 5 -4.8 0 Z`,
};

// A contour separates an arm from the torso, and a forearm from its upper arm. It is open at the
// limb's own joint, so that no line crosses the shoulder or the elbow.
function createLongSleeveShapes(colors) {
  return {
    upperArm: [
      fillPath(colors.sleeve, createEllipse([0, 0], 11)),
      outlinePath(
        colors.sleeve,
        colors.trim,
        'M-11 0 Q-11 24 -9 54 C-8.4 66 8.4 66 9 54 Q11 24 11 0',
      ),
    ],
    forearm: [
      fillPath(colors.sleeve, createEllipse([0, 0], 8.5)),
      outlinePath(colors.sleeve, colors.trim, 'M-9 0 Q-9.4 24 -7 44 L7 44 Q9.4 24 9 0'),
      fillPath(colors.trim, 'M-7.2 43 L7.2 43 L6.2 48.5 L-6.2 48.5 Z'),
    ],
  };
}

function createShortSleeveShapes(colors) {
  return {
    upperArm: [
      outlinePath(colors.skin, colors.skinLine, 'M-10 28 L-8.5 54 C-8 65.3 8 65.3 8.5 54 L10 28'),
      fillPath(colors.sleeve, createEllipse([0, 0], 12)),
      outlinePath(colors.sleeve, colors.trim, 'M-12 0 Q-12.6 16 -11.5 30 L11.5 30 Q12.6 16 12 0'),
      fillPath(colors.trim, 'M-12 28.5 L12 28.5 L11.7 32 L-11.7 32 Z'),
    ],
    forearm: [
      fillPath(colors.skin, createCapsule(LENGTHS.forearm, 8, 4.6)),
      ...addReflection(strokePath(colors.skinLine, OUTLINE_WIDTH, 'M8.5 0 C8.5 18 6 32 4.8 50')),
    ],
  };
}

export function createArmParts({ sex, side, colors, handShape }) {
  const shapes =
    sex === 'female' ? createLongSleeveShapes(colors) : createShortSleeveShapes(colors);
  return [
    { bone: `upperArm${side}`, shapes: shapes.upperArm },
    {
      bone: `hand${side}`,
      shapes: [outlinePath(colors.skin, colors.skinLine, HAND_PATHS[handShape])],
    },
    { bone: `forearm${side}`, shapes: shapes.forearm },
  ];
}

export function createSideShoeParts({ side, colors }) {
  return [
    {
      bone: `toe${side}`,
      shapes: [
        outlinePath(colors.shoe, colors.shoeLine, 'M0 -3 L-0.5 -12.1 C8 -10 17.4 -10.5 17.4 -3 Z'),
        fillPath(colors.sole, 'M0 -4.4 L18 -4.4 Q19 0 14 0 L0 0 Z'),
      ],
    },
    {
      bone: `foot${side}`,
      shapes: [
        outlinePath(
          colors.shoe,
          colors.shoeLine,
          'M20 11 L-12 11 Q-13.5 2 -9.5 -6 Q-1 -2.5 7 -7.5 Q12 -1 20 2',
        ),
        fillPath(colors.sole, 'M-11.4 1 Q-3 2 0 10 L-11.6 10 Z'),
        fillPath(colors.sole, 'M-12.8 9.6 L20.5 9.6 L20.5 14 L-10 14 Q-13.6 14 -12.8 9.6 Z'),
      ],
    },
  ];
}

export function createFrontShoeParts({ side, colors }) {
  const shapes = [
    outlinePath(
      colors.shoe,
      colors.shoeLine,
      'M-8 -6 L8 -6 C10 0 17.5 2 17.5 11 L-10 11 Q-11 2 -8 -6 Z',
    ),
    strokePath(colors.shoeLine, 1.2, 'M-2 4 Q3.5 1 9 3'),
    fillPath(colors.sole, 'M-10.8 9.6 L18.2 9.6 Q19 14 15 14 L-8 14 Q-11.6 14 -10.8 9.6 Z'),
  ];
  return [{ bone: `foot${side}`, shapes }];
}

export function createTrouserParts({ side, colors, hipRadius }) {
  const shin = [
    fillPath(
      colors.trousers,
      `M-13.5 0 C-13.5 -18 13.5 -18 13.5 0 Q13 34 10 65 L8.4 68 L8 77 C7 86 -7 86 -8 77 L-8.6 68
      L-10.4 65 C-13 46 -16 22 -13.5 0 Z`,
    ),
  ];
  const thigh = [fillPath(colors.trousers, createCapsule(LENGTHS.thigh, hipRadius, 13.5))];
  return [
    { bone: `thigh${side}`, shapes: thigh },
    { bone: `shin${side}`, shapes: shin },
  ];
}
