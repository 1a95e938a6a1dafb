import type { Message, Thread } from '@/features/consult/rules/consultation';

const asked = '2027-01-04T03:00:00.000Z';

export const sampleMessage = (number: number, change?: Partial<Message>): Message => ({
  id: `message-${number}`,
  sender_id: 'advisor',
  number,
  body: `Message ${number}`,
  created_at: asked,
  ...change,
});

/** A thread for tests that need no server. */
export const sampleThread = (change?: Partial<Thread>): Thread => ({
  id: 'thread',
  user_id: 'member',
  advisor_id: 'advisor',
  other_name: 'Test advisor',
  region: 'Mapo',
  site_type: 'street',
  budget: 0,
  question: 'Too much?',
  scenario_id: null,
  scenario: null,
  status: 'assigned',
  created_at: asked,
  closed_at: null,
  waiting_since: asked,
  revision: 1,
  last_text: 'Too much?',
  last_sender_id: 'member',
  last_at: asked,
  last_number: 0,
  read_up_to: 0,
  unread: 0,
  messages: [],
  hasOlder: false,
  ...change,
});
