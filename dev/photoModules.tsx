// Stand-ins under jest-expo for the native modules that a photo passes through. A photo is just its size.
import type { CameraViewProps } from 'expo-camera';
import { Component } from 'react';
import { View } from 'react-native';
import type { Size } from '@/features/count/rules/layout';

const cache = 'file:///cache/';
let written = 0;

/** The files on the phone, by address. */
export const photoFiles = new Map<string, Size>();

export function cachedPhoto(width: number, height: number) {
  const uri = `${cache}${(written += 1)}.jpg`;
  photoFiles.set(uri, { width, height });
  return { uri, width, height };
}

function open(uri: string) {
  const size = photoFiles.get(uri);
  if (!size?.width) throw new Error(`${uri} is not a photo.`);
  return size;
}

export const camera = {
  PermissionStatus: { GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' },
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: class CameraView extends Component<CameraViewProps> {
    takePictureAsync = async () => cachedPhoto(3024, 4032);
    render = () => <View testID="camera" {...this.props} />;
  },
};

export const fileSystem = {
  Paths: { cache: { uri: cache } },
  File: function File(uri: string) {
    return {
      arrayBuffer: async () => Uint16Array.of(open(uri).width, open(uri).height).buffer,
      delete: () => photoFiles.delete(uri),
    };
  },
};

function manipulate(uri: string) {
  let wanted: Partial<Size> = {};
  const release = () => undefined;
  return {
    release,
    resize: (size: Partial<Size>) => (wanted = size),
    async renderAsync() {
      const source = open(uri);
      const scale = wanted.width
        ? wanted.width / source.width
        : (wanted.height ?? source.height) / source.height;
      const [width, height] = [Math.round(source.width * scale), Math.round(source.height * scale)];
      return {
        width,
        height,
        release,
        saveAsync: async () => ({ ...cachedPhoto(width, height), base64: '' }),
      };
    },
  };
}

export const manipulator = { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
