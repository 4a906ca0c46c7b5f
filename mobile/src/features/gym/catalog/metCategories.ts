/**
 * Activity codes and unchanged MET values of the 2024 Adult Compendium of Physical Activities
 * (Herrmann SD, Willis EA, Ainsworth BE, et al., Journal of Sport and Health Science, 2024).
 * The values were checked against published transcriptions of its tables.
 */
export const MET_CATEGORIES = {
  stationaryBike: { code: '01200', met: 6.8 },
  vigorousCalisthenics: { code: '02020', met: 7.5 },
  calisthenics: { code: '02022', met: 3.8 },
  lightCalisthenics: { code: '02024', met: 2.8 },
  elliptical: { code: '02048', met: 5 },
  heavyResistance: { code: '02050', met: 6 },
  squatOrDeadlift: { code: '02052', met: 5 },
  resistance: { code: '02054', met: 3.5 },
  kettlebellSwing: { code: '02058', met: 9.8 },
  stairMachine: { code: '02065', met: 9.3 },
  ropeSkipping: { code: '02068', met: 11 },
  rowingMachine: { code: '02071', met: 5 },
  stretching: { code: '02101', met: 2.3 },
  jogging: { code: '12020', met: 7.5 },
  punchingBag: { code: '15110', met: 5.8 },
  briskWalking: { code: '17200', met: 4.8 },
} as const;

export type MetCategory = keyof typeof MET_CATEGORIES;

/** General resistance training, for custom exercises. */
export const DEFAULT_MET = MET_CATEGORIES.resistance.met;
