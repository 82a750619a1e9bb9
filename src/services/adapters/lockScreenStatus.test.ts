import * as Notifications from 'expo-notifications';
import { createLiveActivity } from 'expo-widgets';

import * as android from './lockScreenStatus';
import * as ios from './lockScreenStatus.ios';

jest.mock('./liveActivityLayout', () => ({ renderLiveActivity: '' }));
jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

const STATUS = {
  title: 'Recording',
  elapsedTime: '34:12',
  distance: '26.4 km',
  speed: '68 km/h',
  timerStartMs: 0,
};

function setUpActivities(count) {
  const instances = Array.from({ length: count }, () => ({
    update: jest.fn(),
    end: jest.fn(),
  }));
  const start = jest.fn();
  createLiveActivity.mockReturnValue({ start, getInstances: () => instances });
  return { lockScreen: ios.createLockScreenStatus(), instances, start };
}

test('Android shows one silent, ongoing notification on its own channel, and dismisses the same one', async () => {
  const lockScreen = android.createLockScreenStatus();
  await lockScreen.showStatus(STATUS);
  await lockScreen.hideStatus();
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: Notifications.dismissNotificationAsync.mock.lastCall[0],
    content: {
      title: 'Recording',
      body: '34:12 · 26.4 km · 68 km/h',
      sticky: true,
      autoDismiss: false,
      sound: false,
    },
    trigger: {
      channelId: Notifications.setNotificationChannelAsync.mock.lastCall[0],
    },
  });
});

test('iOS starts an activity that goes stale without updates', async () => {
  const { lockScreen, start } = setUpActivities(0);
  await lockScreen.showStatus(STATUS);
  expect(start).toHaveBeenCalledWith(STATUS, undefined, expect.any(Date));
});

test('iOS reuses one activity of an earlier process and ends the others', async () => {
  const { lockScreen, instances, start } = setUpActivities(2);
  await lockScreen.showStatus(STATUS);
  expect(start).not.toHaveBeenCalled();
  expect(instances[0].update).toHaveBeenCalledWith(STATUS, expect.any(Date));
  expect(instances[1].end).toHaveBeenCalledWith('immediate');
});

test('iOS removes the activity from the lock screen at once', async () => {
  const { lockScreen, instances } = setUpActivities(1);
  await lockScreen.hideStatus();
  expect(instances[0].end).toHaveBeenCalledWith('immediate');
});
