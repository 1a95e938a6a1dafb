import { COUNT_MODES, DEFAULT_COUNT_MODE, type CountMode } from './contract.ts';
import { CountError } from './countError.ts';

export function parseMode(text: string | null | undefined): CountMode {
  const mode = COUNT_MODES.find((known) => known === (text ?? DEFAULT_COUNT_MODE));
  if (!mode) throw new CountError('unknown_mode', `The mode must be one of ${COUNT_MODES.join(', ')}.`);
  return mode;
}
