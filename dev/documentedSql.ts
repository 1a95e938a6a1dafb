import { readFileSync } from 'node:fs';

/** The first SQL block under a heading of a page in docs/, with its example values replaced. */
export function documentedSql(page: string, heading: string, values: Record<string, string> = {}) {
  const section = readFileSync(`docs/${page}`, 'utf8')
    .split(/^#+ /m)
    .find((text) => text.startsWith(`${heading}\n`));
  const statement = /```sql\n(.+?)```/s.exec(section ?? '')?.[1];
  if (!statement) throw new Error(`docs/${page} has no SQL under "${heading}".`);
  return Object.entries(values).reduce((text, [example, value]) => {
    if (!text.includes(example)) throw new Error(`The SQL under "${heading}" does not contain ${example}.`);
    return text.replaceAll(example, () => value);
  }, statement);
}
