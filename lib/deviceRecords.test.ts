import { expect, test } from 'vitest';
import { z } from 'zod';
import { memoryDisk } from '@/dev/memoryDisk';
import { openDeviceRecords, type Disk } from './deviceRecords';

const notes = { name: 'notes', schema: z.string(), isUnsent: (note: string) => note.startsWith('draft') };
const reopened = async (disk: Disk, user = 'a') =>
  (await openDeviceRecords(disk, user)).collection(notes).store.getState();

test('records survive a restart, for their own user only', async () => {
  const disk = memoryDisk();
  const collection = (await openDeviceRecords(disk, 'a')).collection(notes);
  await collection.put({ 1: 'one', 2: 'two' });
  await collection.remove('1');
  expect([await reopened(disk), await reopened(disk, 'b')]).toEqual([{ 2: 'two' }, {}]);
});

test('an unreadable record is skipped and left on disk', async () => {
  const values = new Map([
    ['yaksem/v1/a/notes/1', '{"unsent":false,"item":"one"}'],
    ['yaksem/v1/a/notes/2', '{"unsent'],
  ]);
  expect(await reopened(memoryDisk(values))).toEqual({ 1: 'one' });
  expect(values.size).toBe(2);
});

test.each([
  [false, {}],
  [true, { 2: 'draft' }],
])('closing with keepUnsent %s leaves %j, and drops a late write', async (keepUnsent, left) => {
  const disk = memoryDisk();
  const records = await openDeviceRecords(disk, 'a');
  await records.collection(notes).put({ 1: 'sent', 2: 'draft' });
  expect(await records.countUnsent()).toBe(1);
  await records.close({ keepUnsent });
  await records.collection(notes).put({ 3: 'late reply' });
  expect(await reopened(disk)).toEqual(left);
});
