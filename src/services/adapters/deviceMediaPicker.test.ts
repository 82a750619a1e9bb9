import * as ImagePicker from 'expo-image-picker';

import { createDeviceMediaPicker } from './deviceMediaPicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const library = ImagePicker as unknown as Record<
  keyof typeof ImagePicker,
  jest.Mock
>;
const picker = createDeviceMediaPicker();
const VIDEO_RESULT = {
  canceled: false,
  assets: [{ type: 'video', uri: 'file:///cache/a1.mp4' }],
};
const VIDEO = { kind: 'video', uri: 'file:///cache/a1.mp4' };

beforeEach(() => {
  jest.resetAllMocks();
  library.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

it('opens the camera for video only, which Android requires', async () => {
  library.launchCameraAsync.mockResolvedValue(VIDEO_RESULT);

  expect(await picker.pickMedia('videoCamera')).toEqual({
    status: 'picked',
    media: VIDEO,
  });
  expect(library.launchCameraAsync.mock.calls[0][0].mediaTypes).toEqual([
    'videos',
  ]);
});

it('does not open the camera without its permission', async () => {
  library.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await picker.pickMedia('photoCamera')).toEqual({ status: 'denied' });
  expect(library.launchCameraAsync).not.toHaveBeenCalled();
});

it('reports refused storage access as a denial', async () => {
  library.launchCameraAsync.mockRejectedValue({
    code: 'ERR_USER_REJECTED_PERMISSIONS',
  });

  expect(await picker.pickMedia('photoCamera')).toEqual({ status: 'denied' });
});

it('opens the library without requesting a permission', async () => {
  library.launchImageLibraryAsync.mockResolvedValue({
    canceled: true,
    assets: null,
  });

  expect(await picker.pickMedia('library')).toEqual({ status: 'cancelled' });
  expect(library.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('returns the result that outlived the activity', async () => {
  library.getPendingResultAsync.mockResolvedValue(VIDEO_RESULT);

  expect(await picker.takePendingMedia()).toEqual(VIDEO);
});

it('rejects when the pending result is an error', async () => {
  library.getPendingResultAsync.mockResolvedValue({
    code: 'ERR_READ',
    message: 'No such file',
  });

  await expect(picker.takePendingMedia()).rejects.toThrow('ERR_READ');
});
