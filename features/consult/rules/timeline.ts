import { isSameDay } from 'date-fns/isSameDay';
import { isSameMinute } from 'date-fns/isSameMinute';
import type { Message } from './consultation';

/** A message with what stands around it. A run is one sender's messages within a minute. */
export type Entry = { message: Message; startsDay: boolean; startsRun: boolean; endsRun: boolean };

const inOneRun = (a: Message | undefined, b: Message | undefined) =>
  Boolean(a && b && a.sender_id === b.sender_id && isSameMinute(a.created_at, b.created_at));

export const timeline = (messages: Message[]): Entry[] =>
  messages.map((message, index) => {
    const previous = messages[index - 1];
    return {
      message,
      startsDay: !previous || !isSameDay(previous.created_at, message.created_at),
      startsRun: !inOneRun(previous, message),
      endsRun: !inOneRun(message, messages[index + 1]),
    };
  });
