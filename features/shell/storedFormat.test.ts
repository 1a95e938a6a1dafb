import { expect, test } from 'vitest';
import { memoryDisk } from '@/dev/memoryDisk';
import { profileCollection } from '@/features/account/profile';
import { openDevice } from '@/features/consult/sync/device';
import { progressCollection } from '@/features/learn/rules/progress';
import { draftCollection } from '@/features/rent/rules/draft';
import { scenarioCollection } from '@/features/rent/rules/scenario';
import { openDeviceRecords } from '@/lib/deviceRecords';

const time = '2027-01-07T00:00:00.000Z';

/** What the server cannot give back, as released in format 1. Never change this; migrate it. */
const format1 = {
  profile: {
    id: 'u',
    display_name: '약사',
    role: 'pharmacist',
    requested_role: 'advisor',
    deletion_requested_at: null,
  },
  scenarios: {
    id: 's',
    user_id: 'u',
    name: '마포',
    rx_revenue: 1,
    otc_revenue: 2,
    margin_pct: 3.5,
    rent: 4,
    maintenance: 5,
    labor: 6,
    other: 7,
    deposit: 8,
    key_money: 9,
    amort_months: 10,
    loan_amount: 11,
    loan_rate_pct: 12,
    source_id: null,
    updated_at: time,
    deleted_at: null,
    sync_state: 'pending',
    based_on: null,
  },
  scenarioDrafts: [['rent', '300만']],
  lectureProgress: {
    user_id: 'u',
    lecture_id: 'l',
    position_s: 130,
    completed: false,
    updated_at: time,
    pending: true,
  },
  consultOutbox: { id: 'm', consultation_id: 'c', body: '감사합니다', queued_at: time, state: 'delayed' },
  consultDrafts: '쓰던 글',
  consultQuestion: {
    id: 'c',
    typed: { region: '마포', site_type: 'street', budget: '3억', question: '권리금', scenario_id: null },
    sinceFirstSend: 'edited',
  },
};

test('records stored in format 1 open whole', async () => {
  const disk = memoryDisk(
    new Map(
      Object.entries(format1).map(([name, item]) => [
        `yaksem/v1/u/${name}/id`,
        JSON.stringify({ unsent: true, item }),
      ]),
    ),
  );
  const records = await openDeviceRecords(disk, 'u');
  const consult = openDevice(records, 'u');
  const collections = [
    records.collection(profileCollection),
    records.collection(scenarioCollection),
    records.collection(draftCollection),
    records.collection(progressCollection),
    consult.outbox,
    consult.drafts,
    consult.question,
  ];
  expect(collections.map(({ store }) => store.getState().id)).toEqual(Object.values(format1));
});
