import fc from 'fast-check';

import { ShardIndex } from './ShardIndex';

const entryArbitrary = fc.tuple(fc.nat(600).map(String), fc.string());
const batchesArbitrary = fc.array(fc.array(entryArbitrary, { maxLength: 300, size: 'max' }));

test('every version of an index equals a copied Map', () => {
  fc.assert(
    fc.property(batchesArbitrary, (batches) => {
      const versions = [{ index: new ShardIndex(), expected: new Map<string, string>() }];
      for (const batch of batches) {
        const { index, expected } = versions.at(-1)!;
        versions.push({
          index: index.addEntries(new Map(batch)),
          expected: new Map([...expected, ...batch]),
        });
      }

      for (const { index, expected } of versions) {
        expect(index.listIds().map((id) => [id, index.get(id)])).toEqual([...expected]);
      }
    }),
    { numRuns: 10 },
  );
});
