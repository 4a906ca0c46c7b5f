import fc from 'fast-check';

import { createItem } from '@/features/items/createItem';
import { buildDeletion } from '@/features/items/deleteChanges';
import { putItem, putOverride } from '@/features/items/editChanges';
import { getOccurrence } from '@/features/items/occurrence';
import { finishOccurrence } from '@/features/timers/timerActions';
import { isNewer } from '@/lib/records/mergeRecords';
import { getData, getStoredRecord, listStoredRecords } from '@/lib/records/queries';
import { COLLECTIONS, type RecordChange } from '@/lib/records/types';
import { HOUR_MS } from '@/lib/time/localDate';
import { buildEveryCollection } from '@dev/testing/buildEveryCollection';
import {
  buildItemChange,
  createTestRuntime,
  restartRuntime,
  type TestRuntime,
} from '@dev/testing/createTestRuntime';

import { BackupError, MAX_BACKUP_BYTES, parseBackup } from './backupFormat';
import { createBackup } from './createBackup';
import { pickBackup, restoreBackup } from './restoreBackup';
import { previewRestore } from './restorePlan';

/** Backs up `changes`, then lets an hour pass. */
async function backUpChanges(changes: RecordChange[]) {
  const runtime = await createTestRuntime();
  runtime.commit(changes);
  const text = await runtime.dispatch(createBackup());
  runtime.services.clock.advanceBy(HOUR_MS);
  return { ...runtime, text };
}

async function restoreText({ dispatch, services }: TestRuntime, text: string) {
  services.files.setNextPickedFile(text);
  const backup = await dispatch(pickBackup());
  if (backup) await dispatch(restoreBackup(backup));
}

async function readState({ database, getRecords }: TestRuntime) {
  const records = await Promise.all(
    listStoredRecords(getRecords()).map((record) => database.readFullRecord(record)),
  );
  return Object.fromEntries(records.map((record) => [`${record.collection}/${record.id}`, record]));
}

test('a backup of every collection restored into an empty app gives equal state', async () => {
  const source = await backUpChanges(buildEveryCollection());
  const target = await createTestRuntime();
  await restoreText(target, source.text);

  expect(Object.keys(JSON.parse(source.text).collections).sort()).toEqual([...COLLECTIONS].sort());
  expect(await readState(await restartRuntime(target))).toEqual(await readState(source));
});

test('a deleted item comes back with a stamp that beats its tombstone', async () => {
  const runtime = await backUpChanges([buildItemChange('call')]);
  runtime.commit([putItem('call', null)]);
  const tombstone = getStoredRecord(runtime.getRecords(), 'item', 'call');
  await restoreText(runtime, runtime.text);
  const restored = getStoredRecord(runtime.getRecords(), 'item', 'call');

  expect(restored).toMatchObject({ data: { title: 'call' }, isPending: true });
  expect(restored && isNewer(restored, tombstone)).toBe(true);
});

test('an edit made after the backup is kept', async () => {
  const runtime = await backUpChanges([buildItemChange('call')]);
  runtime.commit([buildItemChange('call', { title: 'renamed' })]);
  await restoreText(runtime, runtime.text);

  expect(getData(runtime.getRecords(), 'item', 'call')?.title).toBe('renamed');
});

test('an item reopened after the backup stays open', async () => {
  const runtime = await backUpChanges([buildItemChange('call')]);
  runtime.dispatch(finishOccurrence('call'));
  const text = await runtime.dispatch(createBackup());
  runtime.commit([{ collection: 'occurrenceStatus', id: 'call', data: null }]);
  await restoreText(runtime, text);

  expect(getOccurrence(runtime.getRecords(), 'call')?.status).toBe('planned');
});

describe('one occurrence of a series', () => {
  const series = buildItemChange('walk', { repeat: 'daily' });
  const date = '2027-01-12';
  const key = `walk_${date}`;
  const editedPlan = createItem({ title: 'edited', startDate: date, startTime: '18:00' });

  function deleteOccurrence({ commit, getRecords }: TestRuntime) {
    const occurrence = getOccurrence(getRecords(), key);
    if (!occurrence) throw new Error(`Occurrence ${key} does not exist.`);
    commit(buildDeletion(getRecords(), occurrence, 'this').changes);
  }

  test.each([
    ['walk', [series]],
    ['edited', [series, putOverride('walk', date, editedPlan)]],
  ])('comes back as "%s" if it was deleted after the backup', async (title, changes) => {
    const runtime = await backUpChanges(changes);
    deleteOccurrence(runtime);
    const preview = previewRestore(runtime.getRecords(), await parseBackup(runtime.text));
    await restoreText(runtime, runtime.text);

    expect(preview.countByOutcome.undeleted).toBe(1);
    expect(getOccurrence((await restartRuntime(runtime)).getRecords(), key)?.title).toBe(title);
  });

  test('stays deleted if it was deleted before the backup', async () => {
    const runtime = await backUpChanges([series, putOverride('walk', date, null)]);
    await restoreText(runtime, runtime.text);

    expect(getOccurrence(runtime.getRecords(), key)).toBeNull();
  });

  test('is not deleted again if it came back after the backup', async () => {
    const runtime = await backUpChanges([series, putOverride('walk', date, null)]);
    runtime.commit([{ collection: 'occurrenceOverride', id: key, data: null }]);
    await restoreText(runtime, runtime.text);

    expect(getOccurrence(runtime.getRecords(), key)).not.toBeNull();
  });

  test('stays deleted if its series is not in the backup', async () => {
    const runtime = await backUpChanges([buildItemChange('call')]);
    runtime.commit([series]);
    deleteOccurrence(runtime);
    await restoreText(runtime, runtime.text);

    expect(getOccurrence(runtime.getRecords(), key)).toBeNull();
  });
});

test.each([
  [String.raw`a\u0000b`, 'ab'],
  [String.raw`a\uD83Db\ude00`, 'ab'],
  [String.raw`\ud83d\ud83d\ude00`, '😀'],
  [String.raw`a\\u0000`, String.raw`a\u0000`],
  [String.raw`\u00fc`, 'ü'],
])('the JSON title %s is restored as %s, which the server accepts', async (jsonTitle, expected) => {
  const { text } = await backUpChanges([buildItemChange('call')]);
  const target = await createTestRuntime();
  await restoreText(target, text.replace('"title":"call"', `"title":"${jsonTitle}"`));

  expect(getData(target.getRecords(), 'item', 'call')?.title).toBe(expected);
});

test('a stamp from the future is replaced by the current time', async () => {
  const { text } = await backUpChanges([buildItemChange('call')]);
  const target = await createTestRuntime({ now: '2026-06-01T12:00' });
  await restoreText(target, text);

  expect(getStoredRecord(target.getRecords(), 'item', 'call')?.updatedAt).toBe('2026-06-01T10:00:00.000Z');
});

test('the preview counts each outcome', async () => {
  const ids = ['added', 'updated', 'undeleted', 'keptNewer', 'unchanged'];
  const source = await backUpChanges(ids.slice(1).map((id) => buildItemChange(id)));
  const target = await createTestRuntime({ clock: source.services.clock });
  await restoreText(target, source.text);
  source.commit([buildItemChange('added'), buildItemChange('updated')]);
  target.commit([putItem('undeleted', null), buildItemChange('keptNewer')]);
  const backup = await parseBackup(await source.dispatch(createBackup()));

  expect(previewRestore(target.getRecords(), backup).countByOutcome).toEqual(
    Object.fromEntries(ids.map((outcome) => [outcome, 1])),
  );
});

test('a file saved again with a byte order mark and indentation is read', async () => {
  const { text } = await backUpChanges(buildEveryCollection());
  const savedText = `\uFEFF${JSON.stringify(JSON.parse(text), null, 2).replace(/\n/g, '\r\n')}`;

  expect(await parseBackup(savedText)).toEqual(await parseBackup(text));
});

test('an invalid record in memory does not make the backup unreadable', async () => {
  const { text } = await backUpChanges([buildItemChange('valid'), buildItemChange('invalid', { title: '' })]);

  expect((await parseBackup(text)).entries.map(({ record }) => record.id)).toEqual(['valid']);
});

test.each<[string, string, (text: string) => string]>([
  ['an empty file', 'notBackup', () => ''],
  ['other JSON', 'notBackup', () => '{"items":[]}'],
  ['a truncated file', 'damaged', (text) => text.slice(0, -40)],
  ['one invalid field', 'damaged', (text) => text.replace('"startTime":"10:00"', '"startTime":"25:00"')],
  ['a missing track value', 'damaged', (text) => text.replace(/("deltas":"\w+),\w+/, '$1')],
  ['a later format', 'newerFormat', (text) => text.replace('"formatVersion":1', '"formatVersion":2')],
  ['an unknown collection', 'newerFormat', (text) => text.replace('"project":', '"habit":')],
])('%s is refused as %s and changes nothing', async (_name, code, changeText) => {
  const { text } = await backUpChanges(buildEveryCollection());
  const target = await createTestRuntime();

  await expect(restoreText(target, changeText(text))).rejects.toMatchObject({ code });
  expect(await readState(target)).toEqual({});
});

test('an oversized file is refused before it is read', async () => {
  const { dispatch, services } = await createTestRuntime();
  const readText = jest.fn();
  jest.spyOn(services.files, 'pickFile').mockResolvedValue({ sizeBytes: MAX_BACKUP_BYTES + 1, readText });

  await expect(dispatch(pickBackup())).rejects.toMatchObject({ code: 'tooLarge' });
  expect(readText).not.toHaveBeenCalled();
});

test('a mutated backup is either refused without a change or restored so that it survives a restart', async () => {
  const { text } = await backUpChanges(buildEveryCollection());
  const tokens = text.split(/("[^"]*"|[\d.]+|null|true|false)/);
  const replacement = fc.oneof(
    fc.json({ maxDepth: 1 }),
    fc.string({ maxLength: 3 }),
    fc.constantFrom(
      '"__proto__"',
      '1e999',
      '-1',
      '"0000-01-01"',
      '"9999-12-31T23:59:59-23:00"',
      '"0000-01-01T00:00:00+23:00"',
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.nat(tokens.length - 1), replacement, async (tokenIndex, token) => {
      const target = await createTestRuntime();
      const mutatedText = tokens.map((original, index) => (index === tokenIndex ? token : original)).join('');
      await restoreText(target, mutatedText).catch(async (error: unknown) => {
        expect(error).toBeInstanceOf(BackupError);
        expect(await readState(target)).toEqual({});
      });
      const restarted = await restartRuntime(target);
      expect(await readState(restarted)).toEqual(await readState(target));
      expect(restarted.store.getState().storage.hasDamagedData).toBe(false);
    }),
    { seed: 3, numRuns: 1500 },
  );
});
