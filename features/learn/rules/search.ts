import { matcher, searchable } from '@/lib/searchText';
import type { Lecture } from './lecture';
import { readNotes } from './notes';

/** A line of the notes, and the start of the chapter that it stands in. */
export type Passage = { line: string; start?: number };

function passageIn(notes: string, matches: ReturnType<typeof matcher>): Passage | undefined {
  const found = readNotes(notes)
    .flatMap(({ chapter, text }) =>
      [chapter?.title ?? '', ...text.split('\n')].map((line) => ({ line, start: chapter?.start })),
    )
    .find(({ line }) => matches(searchable(line)));
  return found && { ...found, line: fromNearMatch(found.line, matches) };
}

const wordsBeforeMatch = 4;
const mostWordsInMatch = 10;

/** Drops the start of a long line, so that a card's two lines show the match. */
function fromNearMatch(line: string, matches: ReturnType<typeof matcher>) {
  const words = line.trim().split(/\s+/);
  const holdsMatch = (from: number, to: number) => matches(searchable(words.slice(from, to + 1).join('')));
  const last = words.findIndex((_, index) => holdsMatch(Math.max(0, index - mostWordsInMatch), index));
  const first = words.findLastIndex((_, index) => index <= last && holdsMatch(index, last));
  return first > 2 * wordsBeforeMatch
    ? `…${words.slice(first - wordsBeforeMatch).join(' ')}`
    : words.join(' ');
}

/** A lecture that was found. `passage` says where, when it was by its notes; only cards in view ask. */
export type Hit = { lecture: Lecture; passage?: () => Passage | undefined };

/** Prepares a catalogue once, and returns its search: matches by title, and then by notes. */
export function lectureSearch(lectures: Lecture[]) {
  const entries = lectures.map((lecture) => ({
    lecture,
    title: searchable(lecture.title),
    // Line by line, so that no match runs from one line into the next.
    notes: (lecture.notes ?? '').split('\n').map(searchable).join('\n'),
  }));

  return (typed: string): Hit[] => {
    const matches = matcher(typed);
    const byTitle: Hit[] = [];
    const byNotes: Hit[] = [];
    for (const { lecture, title, notes } of entries) {
      if (matches(title)) byTitle.push({ lecture });
      else if (matches(notes))
        byNotes.push({ lecture, passage: () => passageIn(lecture.notes ?? '', matches) });
    }
    return [...byTitle, ...byNotes];
  };
}
