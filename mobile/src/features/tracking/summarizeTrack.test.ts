import type { TrackPoint } from '@/lib/records/types';

import { calculatePace, formatPace } from './formatPace';
import { TrackAccumulator } from './metrics/TrackAccumulator';
import { summarizeTrack } from './summarizeTrack';

const METERS_PER_DEGREE = 111_319.49;
const START_MS = Date.UTC(2027, 4, 2, 8);

interface TraceOptions {
  durationSec: number;
  getPositionM: (second: number) => [eastM: number, northM: number];
  getAltitudeM?: (second: number) => number | null;
  noiseM?: number;
  altitudeNoiseM?: number;
  stepSec?: number;
  startSec?: number;
  originLon?: number;
}

/** A trace at the equator with seeded uniform noise. */
function createTrace(options: TraceOptions): TrackPoint[] {
  const { durationSec, getPositionM, getAltitudeM = () => 30, noiseM = 0, altitudeNoiseM = 0 } = options;
  const { stepSec = 1, startSec = 0, originLon = 20 } = options;
  let randomState = 12345;
  const getNoise = (amplitude: number) => {
    randomState = (randomState * 16807) % 2147483647;
    return amplitude * (randomState / 1073741824 - 1);
  };
  return Array.from({ length: durationSec / stepSec + 1 }, (_, index) => {
    const second = index * stepSec;
    const [eastM, northM] = getPositionM(second);
    const altitudeM = getAltitudeM(second);
    const lon = originLon + (eastM + getNoise(noiseM)) / METERS_PER_DEGREE;
    return {
      lat: (northM + getNoise(noiseM)) / METERS_PER_DEGREE,
      lon: lon > 180 ? lon - 360 : lon,
      alt: altitudeM === null ? null : altitudeM + getNoise(altitudeNoiseM),
      t: START_MS + (startSec + second) * 1000,
      accuracyM: 5,
    };
  });
}

/** Eastwards at 05:00 per kilometre. */
function createRun(durationSec: number, options: Partial<TraceOptions> = {}): TrackPoint[] {
  return createTrace({ durationSec, getPositionM: (second) => [second / 0.3, 0], ...options });
}

function expectWithinPercent(actual: number, expected: number, percent: number) {
  expect(Math.abs(actual / expected - 1) * 100).toBeLessThanOrEqual(percent);
}

describe('distance', () => {
  test('a pause adds neither distance nor time', () => {
    const afterPause = createRun(300, { startSec: 500, getPositionM: (second) => [1300 + second / 0.3, 0] });
    const { distanceM, durationSec, splits, route } = summarizeTrack([createRun(300), afterPause]);
    expect(distanceM).toBe(2000);
    expect(formatPace(calculatePace(durationSec, distanceM))).toBe('05:00');
    expect(splits).toEqual([
      { km: 1, sec: 300 },
      { km: 2, sec: 300 },
    ]);
    expect(route).toHaveLength(2);
  });

  test.each([1, 5, 15, 60])('noisy fixes every %d s stay within 1%%', (stepSec) => {
    expectWithinPercent(summarizeTrack([createRun(900, { stepSec, noiseM: 2 })]).distanceM, 3000, 1);
  });

  test('laps around a 100 m block stay within 2%', () => {
    const getCoordinateM = (distanceM: number) =>
      Math.min(100, Math.max(0, 150 - Math.abs((distanceM % 400) - 150)));
    const getPositionM: TraceOptions['getPositionM'] = (second) => [
      getCoordinateM(second * 3),
      getCoordinateM(second * 3 + 300),
    ];
    expectWithinPercent(
      summarizeTrack([createTrace({ durationSec: 800, getPositionM, noiseM: 1 })]).distanceM,
      2400,
      2,
    );
  });

  test('standing still for an hour adds none', () => {
    const getPositionM: TraceOptions['getPositionM'] = (second) => [
      6 * Math.sin(second / 90),
      4 * Math.sin(second / 50),
    ];
    expect(summarizeTrack([createTrace({ durationSec: 3600, getPositionM, noiseM: 2 })]).distanceM).toBe(0);
  });

  test('a very slow walk still counts', () => {
    const trace = createTrace({ durationSec: 5000, getPositionM: (second) => [second * 0.3, 0], noiseM: 1 });
    expectWithinPercent(summarizeTrack([trace]).distanceM, 1500, 2);
  });

  test('a signal gap is bridged by a straight line with interpolated splits', () => {
    const trace = createRun(900).filter((_, second) => second < 200 || second > 700);
    expect(summarizeTrack([trace]).splits.map(({ sec }) => sec)).toEqual([300, 300, 300]);
  });

  test.each([-0.001, 179.999])(
    'a run across the meridian from longitude %d keeps its length',
    (originLon) => {
      expect(summarizeTrack([createRun(300, { originLon })]).distanceM).toBe(1000);
    },
  );

  test('a stop counts towards its split', () => {
    const getPositionM: TraceOptions['getPositionM'] = (second) => [
      (Math.min(second, 100) + Math.max(0, second - 160)) / 0.3,
      0,
    ];
    const [split] = summarizeTrack([createRun(400, { getPositionM, noiseM: 1 })]).splits;
    expectWithinPercent(split?.sec ?? 0, 360, 1);
  });
});

describe('faulty fixes', () => {
  const run = createRun(300);
  const replacePoint = (index: number, values: Partial<TrackPoint>) =>
    run.map((point, i) => (i === index ? { ...point, ...values } : point));

  test('order and duplicates do not affect the summary', () => {
    expect(summarizeTrack([[...run, ...run].reverse()])).toEqual(summarizeTrack([run]));
  });

  test.each<Partial<TrackPoint>>([
    { lat: 0.0003, accuracyM: 51 },
    { lat: 0.0003, accuracyM: -1 },
    { lat: NaN },
    { t: NaN },
    { lat: 0.01 },
  ])('a fix with %p is dropped', (values) => {
    expect(summarizeTrack([replacePoint(100, values)])).toEqual(
      summarizeTrack([run.filter((_, index) => index !== 100)]),
    );
  });

  test('a cached first fix from another place adds no distance', () => {
    const { distanceM, route } = summarizeTrack([replacePoint(0, { lat: 0.05 })]);
    expectWithinPercent(distanceM, 1000, 2);
    expect(route).toHaveLength(1);
  });

  test('no fixes give an empty summary', () => {
    expect(summarizeTrack([[]])).toEqual({
      distanceM: 0,
      durationSec: 0,
      elevationGainM: 0,
      splits: [],
      route: [],
      elevationProfile: [],
    });
  });
});

describe('elevation', () => {
  const getRollingAltitudeM = (second: number) => 50 - 20 * Math.cos((2 * Math.PI * second) / 600);

  test.each([1, 5])('a flat route with ±3 m of noise every %d s climbs at most 10 m', (stepSec) => {
    expect(
      summarizeTrack([createRun(7200, { altitudeNoiseM: 3, stepSec })]).elevationGainM,
    ).toBeLessThanOrEqual(10);
  });

  test('rolling hills stay within 10%', () => {
    const trace = createRun(3000, { getAltitudeM: getRollingAltitudeM, altitudeNoiseM: 3 });
    expectWithinPercent(summarizeTrack([trace]).elevationGainM, 200, 10);
  });

  test('fixes without an altitude are skipped', () => {
    const trace = createRun(3000, {
      getAltitudeM: (second) => (second % 3 === 0 ? null : getRollingAltitudeM(second)),
    });
    expectWithinPercent(summarizeTrack([trace]).elevationGainM, 200, 10);
  });

  test('a climb during a pause does not count', () => {
    const afterPause = createRun(300, { startSec: 900, getAltitudeM: () => 400 });
    expect(summarizeTrack([createRun(300), afterPause]).elevationGainM).toBe(0);
  });

  test('the profile places the peak at its distance', () => {
    const { elevationProfile } = summarizeTrack([createRun(600, { getAltitudeM: getRollingAltitudeM })]);
    const peak = elevationProfile.reduce((a, b) => (b.altitudeM > a.altitudeM ? b : a));
    expectWithinPercent(peak.distanceM, 1000, 5);
    expectWithinPercent(peak.altitudeM, 70, 2);
  });
});

describe('TrackAccumulator', () => {
  test('overlapping batches give the summary of the whole track', () => {
    const run = createRun(600, { noiseM: 2, altitudeNoiseM: 3 });
    const accumulator = new TrackAccumulator();
    for (let index = 0; index < run.length; index += 7)
      accumulator.addPoints(run.slice(index, index + 10).reverse());
    expect(accumulator.getSummary()).toEqual(summarizeTrack([run]));
  });

  test('the current speed follows a change of pace', () => {
    const accumulator = new TrackAccumulator();
    accumulator.addPoints(
      createRun(130, { getPositionM: (second) => [3 * second + 2 * Math.max(0, second - 100), 0] }),
    );
    expect(accumulator.getCurrentSpeedMps()).toBeCloseTo(5, 1);
  });

  test('the current speed is unknown after a pause', () => {
    const accumulator = new TrackAccumulator();
    accumulator.addPoints(createRun(60));
    accumulator.startSegment();
    expect(accumulator.getCurrentSpeedMps()).toBeNull();
  });
});
