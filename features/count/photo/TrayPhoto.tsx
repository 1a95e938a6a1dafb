import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

/** The whole photo, centred in its parent. It keeps its pixels for zooming, and stays out of the disk cache. */
export const TrayPhoto = memo(function TrayPhoto({ uri }: { uri: string }) {
  return (
    <Image
      source={{ uri }}
      contentFit="contain"
      cachePolicy="none"
      allowDownscaling={false}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
});
