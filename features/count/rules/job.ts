import type { Reply } from './reply';
import { countedTray, type Shot, type Tray } from './tray';

/** What the next photo is: a count of its own, one more tray, or the shown tray once more. */
export type NextPhoto = 'new' | 'add' | 'retake';

/** One count, of one tray or several. */
export type Job = {
  trays: Tray[];
  /** The index of the tray on screen. */
  shown: number;
  /** Unset until the user says, where a guess would drop several trays or carry them into another count. */
  next?: NextPhoto;
  shot?: Shot;
  target?: number;
};

export const noJob: Job = { trays: [], shown: 0, next: 'new' };

const withTrays = (job: Job, trays: Tray[], shown: number): Job => ({
  ...job,
  trays,
  shown,
  shot: undefined,
  next: trays.length > 1 ? undefined : 'new',
});

export const changeShown = (job: Job, change: (tray: Tray) => Tray): Job => ({
  ...job,
  trays: job.trays.map((tray, index) => (index === job.shown ? change(tray) : tray)),
});

/** Earlier trays give way only here, so a photo that fails loses nothing. A late or second reply is ignored. */
export function receive(job: Job, shot: Shot, reply: Reply): Job {
  if (job.shot !== shot) return job;
  const tray = countedTray(shot, reply);
  const trays = {
    new: [tray],
    add: [...job.trays, tray],
    retake: changeShown(job, () => tray).trays,
  }[job.next ?? 'new'];
  return withTrays(job, trays, trays.indexOf(tray));
}

/** Goes back to the counted trays, giving up a photo that was planned or has failed. */
export const reopen = (job: Job) => withTrays(job, job.trays, job.shown);

export const removeShown = (job: Job) =>
  withTrays(
    job,
    job.trays.filter((_, index) => index !== job.shown),
    Math.max(0, job.shown - 1),
  );

/** Whether it would take more than one photo to get this count back. */
export const tookEffort = ({ trays }: Job) =>
  trays.length > 1 || trays.some(({ history }) => history.length > 0);
