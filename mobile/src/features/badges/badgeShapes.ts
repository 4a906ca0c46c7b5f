// SVG paths in a square of 100 units.
import type { BadgeCode } from './badgeProgress';

/** A regular polygon, or a star if `innerRadius` is smaller than `outerRadius`. */
function buildStarPath(pointCount: number, outerRadius: number, innerRadius: number): string {
  const points = Array.from({ length: 2 * pointCount }, (_, index) => {
    const radius = index % 2 === 0 ? outerRadius : innerRadius;
    const angle = (index * Math.PI) / pointCount;
    return `${(50 + radius * Math.sin(angle)).toFixed(1)} ${(50 - radius * Math.cos(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

function buildCirclePath(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
}

const ROSETTE = buildStarPath(12, 46, 40);
const HEXAGON = buildStarPath(6, 46, 39.8);
const DISC = buildCirclePath(50, 50, 43);
const SHIELD = 'M50 5L88 16V50C88 72 72 87 50 95C28 87 12 72 12 50V16Z';

interface BadgeShape {
  frame: string;
  /** Drawn as a line. */
  outline?: string;
  /** Drawn filled, with the even-odd rule. */
  solid?: string;
}

export const SHAPE_BY_CODE: Record<BadgeCode, BadgeShape> = {
  firstDone: { frame: DISC, outline: 'M35 51L45 61L65 40' },
  streak7: {
    frame: ROSETTE,
    solid:
      'M49 28C52 38 65 43 65 56A15 15 0 0 1 35 56C35 50 38 46 41 43C42 47 44 48 45 48C44 41 45 34 49 28Z' +
      'M50 53C47 57 45 59 45 62A5 5 0 0 0 55 62C55 59 53 57 50 53Z',
  },
  workouts10: { frame: SHIELD, outline: 'M38 50H62M38 38V62M62 38V62M31 44V56M69 44V56' },
  pages1000: {
    frame: HEXAGON,
    outline: 'M50 40C45 35 38 35 32 37V62C38 60 45 60 50 65C55 60 62 60 68 62V37C62 35 55 35 50 40V65',
  },
  done100: { frame: ROSETTE, solid: buildStarPath(5, 22, 10) },
  streak30: {
    frame: ROSETTE,
    solid: [
      buildCirclePath(50, 50, 19),
      buildCirclePath(43, 44, 4),
      buildCirclePath(57, 56, 5),
      buildCirclePath(44, 58, 2.5),
    ].join(''),
  },
  singleRun5Km: { frame: DISC, outline: 'M59 34H44L42 48C50 44 60 47 60 56C60 67 46 69 40 62' },
  run100Km: {
    frame: HEXAGON,
    outline: 'M40 66H58A8 8 0 0 0 58 50H43A8 8 0 0 1 43 34H54',
    solid: buildCirclePath(34, 66, 4.5) + buildCirclePath(63, 34, 4.5),
  },
  cycle250Km: {
    frame: DISC,
    outline: `${buildCirclePath(36, 56, 8)}${buildCirclePath(64, 56, 8)}M36 56L44 42H59M64 56L57 36H62M41 37H46`,
  },
  workouts50: {
    frame: SHIELD,
    outline: 'M41 45L38 35Q50 27 62 35L59 45',
    solid: 'M42 69A15.5 15.5 0 1 1 58 69Z',
  },
  focusRounds25: {
    frame: DISC,
    outline: buildCirclePath(50, 50, 19) + buildCirclePath(50, 50, 10),
    solid: buildCirclePath(50, 50, 3.5),
  },
  work100Hours: { frame: HEXAGON, outline: `${buildCirclePath(50, 50, 18)}M50 40V51L57 55` },
  projectReached: { frame: SHIELD, outline: 'M50 46V30', solid: 'M30 66L50 42L70 66ZM50 28L64 33L50 38Z' },
  allKinds: { frame: ROSETTE, solid: 'M39 35H61L70 46L50 70L30 46ZM50 62L57 46H43Z' },
  streak365: {
    frame: ROSETTE,
    outline: 'M50 29V32M50 68V71M29 50H32M68 50H71M35 35L37 37M63 63L65 65M65 35L63 37M35 65L37 63',
    solid: buildCirclePath(50, 50, 11),
  },
};
