import { COUNT_LIMITS } from '@/supabase/functions/count-pills/contract';

/** Ends early if the preview is taken off the page. */
async function until(video: HTMLVideoElement, ready: () => boolean, limitMs = Infinity) {
  const deadline = Date.now() + limitMs;
  while (video.isConnected && !ready() && Date.now() < deadline) await new Promise(requestAnimationFrame);
}

/**
 * In a browser, expo-camera takes the default 640 × 480, crops and mirrors the preview but not the
 * photo, and reports ready before the first frame. It has no settings for these.
 */
export async function startBrowserPreview(frame: HTMLElement, onLost: () => void) {
  const video = frame.querySelector('video');
  if (!video) throw new Error('The camera has no preview.');
  video.style.objectFit = 'contain';
  await until(video, () => video.readyState === video.HAVE_ENOUGH_DATA);
  video.style.transform = 'none';

  const track = (video.srcObject as MediaStream | null)?.getVideoTracks()[0];
  track?.addEventListener('ended', onLost);
  const sharp = { width: COUNT_LIMITS.photoSide, resizeMode: 'none' };
  // A camera that cannot change still takes photos.
  await track?.applyConstraints(sharp).catch(() => undefined);
  const { width = 0, height = 0 } = track?.getSettings() ?? {};
  await until(video, () => video.videoWidth * video.videoHeight >= width * height, 3000);
  return { hasTorch: 'torch' in (track?.getCapabilities?.() ?? {}) };
}
