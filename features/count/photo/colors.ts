import { dark, light } from '@/styles/tokens';

export const kindTones = { whole: 'accent', half: 'violet', capsule: 'info' } as const;

/** What lies on or around a photo looks the same in both themes. */
export const photoColors = {
  ground: dark.card,
  veil: `${dark.ground}d9`,
  whole: light[kindTones.whole],
  half: light[kindTones.half],
  capsule: light[kindTones.capsule],
  onMarker: light.onBrand,
  doubt: dark.warning,
};
