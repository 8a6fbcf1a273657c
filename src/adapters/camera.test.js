import { act, render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createRef } from 'react';

import { camera } from './camera';

jest.mock('expo-camera', () => ({
  CameraView: class extends require('react').Component {
    takePictureAsync() {}
    render() {
      return null;
    }
  },
}));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

test('takePhoto returns a JPEG part for FormData', async () => {
  const uri = 'file:///cache/Camera/photo.jpg';
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri });
  const ref = createRef();
  render(<camera.Preview ref={ref} />);

  const photo = await act(() => ref.current.takePhoto());

  expect(photo).toEqual({ uri, file: { uri, name: 'photo.jpg', type: 'image/jpeg' } });
});

test('pickPhoto keeps the MIME type of the asset', async () => {
  const asset = { uri: 'file:///cache/ImagePicker/photo.heic', mimeType: 'image/heic' };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  const photo = await camera.pickPhoto();

  expect(photo.file.type).toBe('image/heic');
});

test('pickPhoto returns null when the picker is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await camera.pickPhoto()).toBeNull();
});

test('deletePhoto deletes the file at the URI of the photo', async () => {
  const deletedUris = [];
  File.mockImplementation((uri) => ({ delete: () => deletedUris.push(uri) }));

  await camera.deletePhoto({ uri: 'file:///cache/photo.jpg' });

  expect(deletedUris).toEqual(['file:///cache/photo.jpg']);
});
