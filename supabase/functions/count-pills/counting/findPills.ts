import type { Photo } from '../photo/decodeJpeg.ts';
import type { Candidate } from './candidates.ts';
import { consensus } from './consensus.ts';
import { inspected } from './inspection.ts';
import { weighedByLikeness } from './likeness.ts';
import { Viewer } from './looks.ts';
import { secondOpinion } from './secondOpinion.ts';
import { survey } from './survey.ts';

export function findPills(photo: Photo): Candidate[] {
  const viewer = new Viewer(photo);
  const first = survey(viewer);
  const candidates = consensus(first);
  const second = secondOpinion(viewer, candidates, first[0].zoom);
  const found = second.length > 0 ? consensus([...first, ...second]) : candidates;
  return weighedByLikeness(photo, inspected(viewer, found, first[0].zoom));
}
