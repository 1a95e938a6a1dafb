/** A chapter and the text under it. Text above the first chapter has no chapter. */
export type Section = { chapter?: Chapter; text: string };
export type Chapter = { start: number; title: string };

// The database checks the same lines, in `private.refuse_bad_chapters`.
const chapterLine = /^[ \t]*((?:\d{1,2}:[0-5]\d|\d{1,3}):[0-5]\d)(?:[ \t]+(?:[-–—·|][ \t]+)?(.*))?$/;

export function readNotes(notes: string): Section[] {
  const sections: { chapter?: Chapter; lines: string[] }[] = [{ lines: [] }];
  for (const line of notes.split(/\r?\n/)) {
    const [, clock, title = ''] = chapterLine.exec(line) ?? [];
    if (clock) {
      const start = clock.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);
      sections.push({ chapter: { start, title: title.trim() }, lines: [] });
    } else {
      sections.at(-1)?.lines.push(line);
    }
  }
  return sections
    .map(({ chapter, lines }) => ({ chapter, text: lines.join('\n').trim() }))
    .filter(({ chapter, text }) => chapter || text);
}

export const chaptersOf = (sections: Section[]) => sections.flatMap(({ chapter }) => chapter ?? []);

export const chapterAt = (chapters: Chapter[], position: number) =>
  chapters.findLast(({ start }) => start <= position);
