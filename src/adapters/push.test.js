import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
} from '@notifee/react-native';
import { NativeModules, Platform } from 'react-native';

import { push } from './push';

// Only the native module is replaced, so Notifee's own validation runs on every call.
jest.mock('@notifee/react-native', () => {
  require('react-native').NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 35,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannels: jest.fn(),
    createTriggerNotification: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    getInitialNotification: jest.fn(),
  };
  return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;

const data = { orderId: 'order-1', tapId: 'tap-1' };
const notification = { id: 'event-1', channelId: 'changes', title: 'Title', body: 'Body', data };

/** Resolves to the notification that the native module receives. */
async function display(overrides) {
  await push.display({ ...notification, ...overrides });
  return nativeModule.displayNotification.mock.lastCall[0];
}

afterEach(() => jest.clearAllMocks());

test('creates channels that sound and appear over other apps', async () => {
  jest.spyOn(notifee, 'createChannels');

  await push.createChannels([{ id: 'offers', name: 'Offers' }]);

  expect(notifee.createChannels).toHaveBeenCalledWith([
    { id: 'offers', name: 'Offers', importance: AndroidImportance.HIGH, sound: 'default' },
  ]);
});

test('displays a notification that sounds and opens the app', async () => {
  const expectedOptions = Platform.select({
    android: {
      channelId: 'changes',
      pressAction: { launchActivity: 'default' },
      timeoutAfter: 900,
    },
    ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
  });

  const displayed = await display({ timeoutMs: 900 });

  expect(displayed).toMatchObject({ id: 'event-1', data, [Platform.OS]: expectedOptions });
});

test('keeps markup characters as text', async () => {
  const expectedBody = Platform.select({ android: '&lt;b>B&amp;B', ios: '<b>B&B' });

  await expect(display({ body: '<b>B&B' })).resolves.toMatchObject({ body: expectedBody });
});

test.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['NOT_SUPPORTED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])('with the alarm setting %s, schedules with %s', async (setting, expectedType) => {
  const timestamp = Date.now() + 3_600_000;
  jest.spyOn(notifee, 'getNotificationSettings').mockResolvedValueOnce({
    android: { alarm: AndroidNotificationSetting[setting] },
  });

  await push.schedule(notification, timestamp);

  expect(nativeModule.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    timestamp,
    alarmManager: { type: AlarmType[expectedType] },
  });
});

describe.each(['onForegroundEvent', 'onBackgroundEvent'])('%s', (method) => {
  test.each([
    ['PRESS', [['tapped', data]]],
    ['DELIVERED', [['delivered', data]]],
    ['DISMISSED', []],
  ])('translates %s', async (type, expectedCalls) => {
    const listener = jest.fn();
    jest.spyOn(notifee, method);
    push.subscribe(listener);
    const [handleEvent] = notifee[method].mock.lastCall;

    await handleEvent({ type: EventType[type], detail: { notification: { data } } });

    expect(listener.mock.calls).toEqual(expectedCalls);
  });
});

test.each([
  [{ notification: { data } }, data],
  [null, undefined],
])('reads the launch data from %j', async (initialNotification, expectedData) => {
  nativeModule.getInitialNotification.mockResolvedValueOnce(initialNotification);

  await expect(push.getLaunchData()).resolves.toEqual(expectedData);
});
