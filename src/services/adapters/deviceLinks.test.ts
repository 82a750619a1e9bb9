import * as Linking from 'expo-linking';

import { createDeviceLinks } from './deviceLinks';

jest.mock('react-native', () => ({}));
jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-web-browser', () => ({}));
jest.mock('expo-linking', () => ({ getInitialURL: jest.fn() }));

test('returns a launch URL once', async () => {
  Linking.getInitialURL.mockResolvedValue('bendwise://r#first');
  const links = createDeviceLinks();
  expect(await links.consumeLaunchUrl()).toBe('bendwise://r#first');
  expect(await links.consumeLaunchUrl()).toBeNull();
});

test('returns the URL of a new activity in a process that is still running', async () => {
  const links = createDeviceLinks();
  Linking.getInitialURL.mockResolvedValue(null);
  await links.consumeLaunchUrl();
  Linking.getInitialURL.mockResolvedValue('content://mail/tour.gpx');
  expect(await links.consumeLaunchUrl()).toBe('content://mail/tour.gpx');
});
