import { COUNT_LIMITS } from '@/supabase/functions/count-pills/contract';

async function untilPlaying(video: HTMLVideoElement) {
  if (video.readyState === video.HAVE_ENOUGH_DATA) return;
  await new Promise((resolve) => video.addEventListener('canplaythrough', resolve, { once: true }));
}

/**
 * In a browser, expo-camera takes the default 640 × 480, crops and mirrors the preview but not the
 * photo, and reports ready before the first frame. It has no settings for these.
 */
export async function startBrowserPreview(frame: HTMLElement, onLost: () => void) {
  const video = frame.querySelector('video');
  if (!video) throw new Error('The camera has no preview.');
  video.style.objectFit = 'contain';
  await untilPlaying(video);
  video.style.transform = 'none';

  const [track] = (video.srcObject as MediaStream).getVideoTracks();
  track?.addEventListener('ended', onLost);
  const sharp = { width: COUNT_LIMITS.photoSide, resizeMode: 'none' };
  // A camera that cannot change still takes photos.
  await track?.applyConstraints(sharp).catch(() => undefined);
  return { hasTorch: 'torch' in (track?.getCapabilities?.() ?? {}) };
}
