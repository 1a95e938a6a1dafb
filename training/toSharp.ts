import sharp from 'sharp';
import type { Picture } from './render/scene';

export const toSharp = ({ rgb, width, height }: Picture<unknown>) =>
  sharp(rgb, { raw: { width, height, channels: 3 } });
