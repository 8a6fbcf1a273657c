import { openAuthSessionAsync } from 'expo-web-browser';

import { webForm } from './webForm';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

test('opens a private session that ends at the return address', async () => {
  await webForm.open('https://example.com/form', 'landside://card-setup');

  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://example.com/form',
    'landside://card-setup',
    { preferEphemeralSession: true },
  );
});

test('resolves when the driver closes the browser', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  await expect(webForm.open('https://example.com/form', 'landside://')).resolves.toBeUndefined();
});
