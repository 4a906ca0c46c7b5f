import { definitions, getDataSchema } from './schemas';
import { trackChunkSchema } from './trackChunkSchema';

const POINT = { lat: 48.1, lon: 11.5, alt: 520, t: 1_800_000_000_000, accuracyM: 4 };
const CHUNK = { sessionId: 'run', chunkIndex: 0, segmentIndex: 0, points: [POINT] };
const NUMBERS = [-181, -180, -91, -90, -1, 0, 0.5, 90, 91, 180, 181, 2 ** 53, NaN, Infinity];
const VALUES = [...NUMBERS, null, undefined, '1', true, [], {}];

function listVariants(source: object, fieldNames: string[]): unknown[] {
  const changed = [...fieldNames, 'unknownField'].flatMap((name) =>
    VALUES.map((value) => ({ ...source, [name]: value })),
  );
  return [source, ...VALUES, ...changed];
}

test('the track chunk schema accepts the same values as the generated schema', () => {
  const chunks = [
    ...listVariants(CHUNK, definitions.TrackChunk.required),
    ...listVariants(POINT, definitions.TrackPoint.required).map((point) => ({ ...CHUNK, points: [point] })),
    ...[500, 501].map((pointCount) => ({ ...CHUNK, points: Array(pointCount).fill(POINT) })),
  ];

  expect(chunks.filter((chunk) => trackChunkSchema.safeParse(chunk).success)).toEqual(
    chunks.filter((chunk) => getDataSchema('trackChunk').safeParse(chunk).success),
  );
});
