import { advanceTime, restartServices, startTestServices } from '../../testSupport';
import { permissionsStore, resolvePermission } from './permissions';
import { logOut } from './session/authentication';

test('reads the statuses again on a return to the foreground', async () => {
  const { adapters } = await startTestServices({ permissions: { camera: 'denied' } });
  adapters.appState.setIsForeground(false);
  await adapters.permissions.setStatus('camera', 'granted');

  adapters.appState.setIsForeground(true);
  await advanceTime();

  expect(permissionsStore.getState().camera).toBe('granted');
});

test('keeps hasPrompted after logout and a restart', async () => {
  const { adapters } = await startTestServices();
  await logOut();

  await restartServices(adapters);

  expect(permissionsStore.getState().hasPrompted).toBe(true);
});

test('keeps the last status when a read fails', async () => {
  const { adapters } = await startTestServices();
  adapters.crashReporter.recordError = jest.fn();
  adapters.permissions.getStatus = () => Promise.reject(new Error('Native module failed'));
  adapters.appState.setIsForeground(false);

  adapters.appState.setIsForeground(true);
  await advanceTime();

  expect(permissionsStore.getState().location).toBe('granted');
});

describe('resolvePermission', () => {
  test('prompts for a permission that was never requested', async () => {
    const { adapters } = await startTestServices({ permissions: { camera: 'undetermined' } });

    await resolvePermission('camera');

    expect(adapters.permissions.requestedNames).toEqual(['camera']);
  });

  test.each([
    ['camera', 'denied'],
    ['backgroundLocation', 'undetermined'],
  ])('opens system settings when %s is %s', async (name, status) => {
    const { adapters } = await startTestServices({ permissions: { [name]: status } });

    await resolvePermission(name);

    expect(adapters.permissions.openSettingsCount).toBe(1);
  });
});
