// The library's JavaScript runs unchanged. Only its native modules are mocks.
import { isRunningInExpoGo } from 'expo';
import { DeviceEventEmitter, Platform } from 'react-native';

import { deviceNotifications } from '../device-notifications';

const mockGetPermissions = jest.fn();
const mockHandleNotification = jest.fn();
let mockSetupCalls: string[];
let mockPendingRequests: object[];

// The presets identify as Expo Go, where this module logs a warning about push notifications.
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
  setNotificationChannelAsync: async (id: string) => mockSetupCalls.push(`create channel ${id}`),
}));
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  getPermissionsAsync: () => mockGetPermissions(),
  async requestPermissionsAsync() {
    mockSetupCalls.push('prompt');
    return { granted: true };
  },
}));
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: async (_id: string, content: object, trigger: object) =>
    mockPendingRequests.push({ ...content, trigger }),
  cancelAllScheduledNotificationsAsync: async () => mockPendingRequests.splice(0),
}));
jest.mock('expo-notifications/build/NotificationsHandlerModule', () => ({
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  handleNotificationAsync: (_id: string, behavior: object) => mockHandleNotification(behavior),
}));

function buildNotification(title: string, timestamp = '2027-03-10T20:00:00Z') {
  return { title, body: 'Body', date: new Date(timestamp) };
}

async function emitNativeEvent(eventName: string): Promise<void> {
  DeviceEventEmitter.emit(eventName, { id: '1', notification: { request: { content: {} } } });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-10T09:00:00Z') });
  mockSetupCalls = [];
  mockPendingRequests = [];
});

it('loads the library’s push registration in Expo Go, which throws on Android before 57.0.23', () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation();

  expect(isRunningInExpoGo()).toBe(true);
  expect(() =>
    jest.requireActual('expo-notifications/build/DevicePushTokenAutoRegistration.fx'),
  ).not.toThrow();
  warnSpy.mockRestore();
});

describe('permission', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (nativeStatus, expectedPermission) => {
    mockGetPermissions.mockResolvedValue(nativeStatus);

    expect(await deviceNotifications.getPermission()).toBe(expectedPermission);
  });

  it('is requested after the Android channel is created', async () => {
    await deviceNotifications.requestPermission();

    expect(mockSetupCalls).toEqual(
      Platform.select({ android: ['create channel reminders', 'prompt'], ios: ['prompt'] }),
    );
  });
});

describe('schedule', () => {
  it('gives a notification a date trigger on the channel', async () => {
    await deviceNotifications.replaceSchedule([buildNotification('Title')]);

    expect(mockPendingRequests).toEqual([
      {
        title: 'Title',
        body: 'Body',
        sound: true,
        trigger: { type: 'date', timestamp: 1_804_708_800_000, channelId: 'reminders' },
      },
    ]);
  });

  it('creates the Android channel when permission needed no request', async () => {
    await deviceNotifications.replaceSchedule([buildNotification('Title')]);

    expect(mockSetupCalls).toEqual(
      Platform.select({ android: ['create channel reminders'], ios: [] }),
    );
  });

  it('holds only the last of two overlapping replacements', async () => {
    await Promise.all([
      deviceNotifications.replaceSchedule([buildNotification('Old'), buildNotification('Old')]),
      deviceNotifications.replaceSchedule([buildNotification('New')]),
    ]);

    expect(mockPendingRequests).toMatchObject([{ title: 'New' }]);
  });

  it('omits a date within the current second, which iOS refuses', async () => {
    await deviceNotifications.replaceSchedule([
      buildNotification('Imminent', '2027-03-10T09:00:00.900Z'),
      buildNotification('Later'),
    ]);

    expect(mockPendingRequests).toMatchObject([{ title: 'Later' }]);
  });
});

describe('listening', () => {
  it('shows a silent banner in the foreground', async () => {
    const stopListening = deviceNotifications.startListening(jest.fn());

    await emitNativeEvent('onHandleNotification');
    stopListening();

    expect(mockHandleNotification.mock.calls).toMatchObject([
      [{ shouldShowBanner: true, shouldPlaySound: false }],
    ]);
  });

  it('reports taps until it is stopped', async () => {
    const onTap = jest.fn();
    const stopListening = deviceNotifications.startListening(onTap);

    await emitNativeEvent('onDidReceiveNotificationResponse');
    stopListening();
    await emitNativeEvent('onDidReceiveNotificationResponse');

    expect(onTap).toHaveBeenCalledTimes(1);
  });
});
