import { disassemble, getChoseong } from 'es-hangul';

const plain = (text: string) => text.normalize('NFC').toLowerCase().replace(/\s+/g, '');

/** Text prepared for searching. Make it once for each text, not at each keystroke. */
export function searchable(text: string) {
  const compact = plain(text);
  return {
    letters: disassemble(compact),
    initials: compact.replace(/[가-힣]+/g, (word) => getChoseong(word)),
  };
}

/**
 * A test for what was typed. It ignores case and spacing, and takes initial consonants (ㄱㄱ finds 감기)
 * and a syllable that is still being typed (감ㄱ).
 */
export function matcher(typed: string) {
  const letters = disassemble(plain(typed));
  return (text: ReturnType<typeof searchable>) =>
    text.letters.includes(letters) || text.initials.includes(letters);
}
