import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { COUNT_LIMITS } from '@/supabase/functions/count-pills/contract';
import type { Size } from '../rules/layout';
import type { Photo } from '../rules/tray';
import { discardPhotoFile, readPhotoFile } from './photoFiles';

const side = COUNT_LIMITS.photoSide;
const tooLarge = ({ width, height }: Size) => Math.max(width, height) > side;

/**
 * Turns a photo upright and shrinks it. The same JPEG is sent and shown, so markers lie on their
 * pills. It is kept in memory only: every file made on the way, the source included, is deleted.
 */
export async function preparePhoto(source: Photo) {
  const context = ImageManipulator.manipulate(source.uri);
  const images: ImageRef[] = [];
  const files = [source.uri];

  async function shrink(size: Size) {
    if (tooLarge(size)) context.resize(size.width > size.height ? { width: side } : { height: side });
    const image = await context.renderAsync();
    images.push(image);
    // In a browser each rendering also holds a blob.
    if ('uri' in image) files.push(String(image.uri));
    return image;
  }

  try {
    const upright = await shrink(source);
    // Some pickers report the size from before the photo was turned, or none.
    const image = tooLarge(upright) ? await shrink(upright) : upright;
    const { uri, base64, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: 0.9,
      base64: true,
    });
    files.push(uri);
    return {
      photo: { uri: `data:image/jpeg;base64,${base64}`, width, height },
      jpeg: await readPhotoFile(uri),
    };
  } finally {
    files.forEach(discardPhotoFile);
    [context, ...images].forEach((held) => held.release());
  }
}
