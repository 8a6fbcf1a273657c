import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildDocument,
  createDeferred,
  FakeApiError,
  navigateTo,
  pressButton,
  renderApp,
  waitForIdle,
} from '../../testSupport';

const UPLOAD_ROUTE = 'PUT /me/documents/{kind}';
const SCREEN_TRANSITION_MS = 2000;

async function openLicencePhoto(options) {
  const environment = await renderApp(options);
  await navigateTo('Documents');
  await pressButton('Add photo: Driver licence');
  return environment;
}

test('shows why the operator rejected a document', async () => {
  const documents = [buildDocument({ status: 'rejected', rejectionReason: 'Too blurry' })];
  await renderApp({ arrange: ({ api }) => Object.assign(api.state, { documents }) });

  await navigateTo('Documents');

  expect(screen.getByText('Too blurry')).toBeOnTheScreen();
});

test('lists a document as in review after its photo is sent', async () => {
  await openLicencePhoto();
  await pressButton('Take photo');

  await pressButton('Send for review');

  expect(screen.getByText('In review')).toBeOnTheScreen();
});

test('uploads from the library when the camera is denied', async () => {
  const { api } = await openLicencePhoto({ permissions: { camera: 'denied' } });
  await pressButton('Choose from library');

  await pressButton('Send for review');

  expect(api.state.documents).toMatchObject([{ kind: 'licence' }]);
});

test('offers only the library when the camera fails to start', async () => {
  await openLicencePhoto({ arrange: ({ adapters }) => adapters.camera.setIsAvailable(false) });

  expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

test('stays on the camera when the picker is cancelled', async () => {
  const { adapters } = await openLicencePhoto();
  adapters.camera.setLibraryFile(null);

  await pressButton('Choose from library');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

describe('during an upload', () => {
  async function startUpload() {
    const environment = await openLicencePhoto();
    const response = createDeferred();
    environment.api.delayResponses(UPLOAD_ROUTE, response.promise);
    await pressButton('Take photo');
    await pressButton('Send for review');
    return { ...environment, response };
  }

  async function leaveDuringUpload() {
    const environment = await startUpload();
    await pressButton('Back');
    await advanceTime(SCREEN_TRANSITION_MS);
    return environment;
  }

  test('the button is disabled and shows the progress', async () => {
    const { api } = await startUpload();

    act(() => api.getRequests(UPLOAD_ROUTE)[0].onUploadProgress({ progress: 0.4 }));

    expect(screen.getByRole('button', { name: 'Sending 40%' })).toBeDisabled();
  });

  test('a failure is shown after the driver has left', async () => {
    const { response } = await leaveDuringUpload();

    response.reject(new FakeApiError(503, 'service_unavailable'));
    await waitForIdle();

    expect(screen.getByText(/^Driver licence wasn’t sent/)).toBeOnTheScreen();
  });

  test('leaving keeps the file that is being sent', async () => {
    const { adapters } = await leaveDuringUpload();

    expect(adapters.camera.deletedPhotoCount).toBe(0);
  });

  test('the file is deleted when the upload ends after the driver has left', async () => {
    const { adapters, response } = await leaveDuringUpload();

    response.resolve();
    await waitForIdle();

    expect(adapters.camera.deletedPhotoCount).toBe(1);
  });
});

test.each([
  [413, 'payload_too_large', /over 10 MB/],
  [422, 'invalid_image', /JPEG, PNG or HEIC/],
])('explains a %d %s and keeps the photo', async (status, code, expectedMessage) => {
  const { api } = await openLicencePhoto();
  api.setError(UPLOAD_ROUTE, status, code);
  await pressButton('Take photo');

  await pressButton('Send for review');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
});

test('deletes a photo that the driver replaces', async () => {
  const { adapters } = await openLicencePhoto();
  await pressButton('Take photo');

  await pressButton('Use another photo');

  expect(adapters.camera.deletedPhotoCount).toBe(1);
});
