import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useImperativeHandle, useRef } from 'react';

// Keeps small print legible, and a 12-megapixel photo well under the server's 10 MB limit.
const JPEG_QUALITY = 0.7;

/** A photo is `{ uri, file }`: `uri` is for an `Image`, and `file` for `FormData.append`. */
function buildPhoto({ uri, mimeType = 'image/jpeg' }) {
  return { uri, file: { uri, name: uri.split('/').pop(), type: mimeType } };
}

/** The back camera's preview. After `onReady`, `ref.takePhoto()` resolves to a photo. */
function Preview({ ref, onReady, onError, style }) {
  const cameraViewRef = useRef(null);
  useImperativeHandle(ref, () => ({
    takePhoto: async () =>
      buildPhoto(await cameraViewRef.current.takePictureAsync({ quality: JPEG_QUALITY })),
  }));
  return (
    <CameraView ref={cameraViewRef} onCameraReady={onReady} onMountError={onError} style={style} />
  );
}

export const camera = {
  Preview,

  /** Resolves to null if the driver cancels. The system's picker needs no permission. */
  async pickPhoto() {
    const result = await launchImageLibraryAsync({ mediaTypes: 'images', quality: JPEG_QUALITY });
    return result.canceled ? null : buildPhoto(result.assets[0]);
  },

  /** Deletes the app's cached copy. A photo in the library is not affected. */
  async deletePhoto({ uri }) {
    new File(uri).delete();
  },
};
