import { canBeChoseong, combineCharacter, disassemble, removeLastCharacter } from 'es-hangul';

/** Text prepared for searching. Make it once for each text, not at each keystroke. */
export const searchable = (text: string) => text.normalize('NFC').toLowerCase().replace(/\s+/g, '');

/** Unicode keeps the syllables of one initial consonant together: 21 vowels by 28 endings. */
const syllablesPerInitial = 21 * 28;

function syllablesOf(initial: string) {
  const first = combineCharacter(initial, 'ㅏ').charCodeAt(0);
  return Array.from({ length: syllablesPerInitial }, (_, index) => String.fromCharCode(first + index));
}

function initialPattern(initial: string) {
  const syllables = syllablesOf(initial);
  return `[${initial}${syllables[0]}-${syllables.at(-1)}]`;
}

function finishedPattern(character: string) {
  if (canBeChoseong(character)) return initialPattern(character);
  // A keyboard joins the initials ㅂ and ㅅ into ㅄ.
  if (/[ㄱ-ㅎ]/.test(character))
    return `(?:${character}|${[...disassemble(character)].map(initialPattern).join('')})`;
  return character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
}

/** The last syllable may still grow (가 into 감), or hand its ending to the next one (첩 into 처방). */
function unfinishedPattern(syllable: string) {
  const letters = disassemble(syllable);
  const grown = syllablesOf(letters.charAt(0)).filter((other) => disassemble(other).startsWith(letters));
  const ending = letters.slice(-1);
  const handedOn = canBeChoseong(ending) ? `|${removeLastCharacter(syllable)}${initialPattern(ending)}` : '';
  return `(?:[${grown.join('')}]${handedOn})`;
}

/**
 * A test for what was typed. It ignores case and spacing, and takes initial consonants (ㄱㄱ finds 감기)
 * and a syllable that is still being typed. Only the query is taken apart, so long texts cost little.
 */
export function matcher(typed: string) {
  // The Cheonjiin keypad shows dots while a vowel is being built.
  const characters = [...searchable(typed).replace(/(?<=[ㄱ-ㅎ가-힣])[\u318d\u119e\u11a2]+$/, '')];
  const parts = characters.map((character, index) =>
    index === characters.length - 1 && /[가-힣]/.test(character)
      ? unfinishedPattern(character)
      : finishedPattern(character),
  );
  const pattern = new RegExp(parts.join(''));
  return (text: ReturnType<typeof searchable>) => pattern.test(text);
}
