import type { Photo } from '../photo/decodeJpeg.ts';
import type { Candidate } from './candidates.ts';
import { consensus } from './consensus.ts';
import { weighedByLikeness } from './likeness.ts';
import { Viewer } from './looks.ts';
import { secondOpinion } from './secondOpinion.ts';
import { survey } from './survey.ts';

export function findPills(photo: Photo): Candidate[] {
  const viewer = new Viewer(photo);
  const first = survey(viewer);
  const second = secondOpinion(viewer, consensus(first), first[0].zoom);
  return weighedByLikeness(photo, consensus([...first, ...second]));
}
