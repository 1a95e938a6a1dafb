import type { Summary } from './consultation';

const groupNames = ['waiting', 'answered', 'mine', 'closed'] as const;

function groupOf({ user_id, status }: Summary, userId: string): (typeof groupNames)[number] {
  if (user_id === userId) return 'mine';
  return status === 'answered' || status === 'closed' ? status : 'waiting';
}

export const waitingSince = (summary: Summary) => Date.parse(summary.waiting_since ?? summary.last_at);

const isDone = ({ status, unread }: Summary) => status === 'closed' && unread === 0;
const longestWaitFirst = (a: Summary, b: Summary) => waitingSince(a) - waitingSince(b);
const latestFirst = (a: Summary, b: Summary) =>
  Number(isDone(a)) - Number(isDone(b)) || Date.parse(b.last_at) - Date.parse(a.last_at);

/** The list's sections. Those who wait for the user's reply come first. */
export const inGroups = (list: Summary[], userId: string) =>
  groupNames
    .map((key) => ({
      key,
      data: list
        .filter((summary) => groupOf(summary, userId) === key)
        .sort(key === 'waiting' ? longestWaitFirst : latestFirst),
    }))
    .filter(({ data }) => data.length > 0);
