import { File, Paths } from 'expo-file-system';

export const readPhotoFile = (uri: string) => new File(uri).arrayBuffer();

/** Deletes the app's own copy of a photo. One outside the cache is the user's, and stays. */
export function discardPhotoFile(uri: string) {
  try {
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  } catch {
    // The system has cleared the cache already, or will. The count does not depend on it.
  }
}
