/** Draws the app's icons from the mark: `npx tsx dev/makeIcons.ts`. */
import sharp from 'sharp';
import { logoPaths, logoSoftColor } from '@/styles/logo';
import { light } from '@/styles/tokens';

const mark = `<path d="${logoPaths.strong}" fill="${light.onBrand}"/><path d="${logoPaths.soft}" fill="${logoSoftColor}"/>`;
const ground = (corner: number) => `<rect width="100" height="100" rx="${corner}" fill="${light.brand}"/>`;
const draw = (pixels: number, viewBox: string, content: string) =>
  sharp(Buffer.from(`<svg width="${pixels}" height="${pixels}" viewBox="${viewBox}">${content}</svg>`));

void Promise.all([
  draw(1024, '0 0 100 100', ground(0) + mark)
    .removeAlpha()
    .toFile('assets/icon.png'),
  // Launchers may cut away the outer third.
  draw(1024, '-25 -25 150 150', mark).toFile('assets/adaptive-icon.png'),
  draw(96, '0 0 100 100', ground(22) + mark).toFile('assets/favicon.png'),
]);
