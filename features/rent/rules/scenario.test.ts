import { expect, test } from 'vitest';
import { memoryDisk } from '@/dev/memoryDisk';
import { openDeviceRecords } from '@/lib/deviceRecords';
import { copyName, scenarioCollection } from './scenario';

test('a copy’s name stays within 60 characters, and no emoji is cut in half', () => {
  expect(copyName('Mapo', ' (copy)')).toBe('Mapo (copy)');
  expect(copyName('💊'.repeat(60), ' (copy)')).toBe(`${'💊'.repeat(53)} (copy)`);
});

test('a scenario stored in format 1 opens whole', async () => {
  const stored =
    '{"unsent":true,"item":{"name":"마포","rx_revenue":1,"otc_revenue":2,"margin_pct":3.5,"rent":4,"maintenance":5,' +
    '"labor":6,"other":7,"deposit":8,"key_money":9,"amort_months":10,"loan_amount":11,"loan_rate_pct":12,"id":"s",' +
    '"user_id":"u","source_id":null,"updated_at":"2027-01-07T00:00:00.000Z","deleted_at":null,' +
    '"sync_state":"pending","based_on":null}}';
  const records = await openDeviceRecords(memoryDisk(new Map([['yaksem/v1/u/scenarios/s', stored]])), 'u');
  expect(records.collection(scenarioCollection).store.getState()).toEqual({ s: JSON.parse(stored).item });
});
