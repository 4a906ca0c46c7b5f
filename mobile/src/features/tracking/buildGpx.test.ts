import { buildGpx } from './buildGpx';

const POINT = { lat: 52.5, lon: -0.0000004, alt: 34, t: Date.UTC(2027, 0, 11, 8), accuracyM: 5 };

test('a title stays text', () => {
  expect(buildGpx('=1, "a"\n</name> & \uffff', 'run', [[POINT]])).toContain(
    '<name>=1, "a"\n&lt;/name&gt; &amp; </name>',
  );
});

test('a point has plain decimals, its altitude and a UTC time', () => {
  expect(buildGpx('Run', 'run', [[POINT]])).toContain(
    '<trkpt lat="52.500000" lon="-0.000000"><ele>34.0</ele><time>2027-01-11T08:00:00.000Z</time></trkpt>',
  );
});

test('a missing altitude is left out', () => {
  expect(buildGpx('Run', 'run', [[{ ...POINT, alt: null }]])).not.toContain('<ele>');
});
