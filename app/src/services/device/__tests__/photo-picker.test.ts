import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { pickPhoto } from '../photo-picker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function arrangeLibraryPhoto(width: number, height: number) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///converted.jpg', width, height }));
  const context = { resize: jest.fn(), renderAsync: async () => ({ width, height, saveAsync }) };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  (ImagePicker.launchImageLibraryAsync as jest.Mock).mockResolvedValue({
    assets: [{ uri: 'file:///IMG_1.HEIC' }],
  });
  return { resize: context.resize, saveAsync };
}

it('converts a HEIC picture to a JPEG', async () => {
  const { saveAsync } = arrangeLibraryPhoto(800, 600);

  const result = await pickPhoto('library');

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(result).toMatchObject({ status: 'picked', photo: { uri: 'file:///converted.jpg' } });
});

it.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
])('limits the longer edge of a %ix%i picture', async (width, height, expectedSize) => {
  const { resize } = arrangeLibraryPhoto(width, height);

  await pickPhoto('library');

  expect(resize).toHaveBeenCalledWith(expectedSize);
});

it('does not enlarge a small picture', async () => {
  const { resize } = arrangeLibraryPhoto(400, 300);

  await pickPhoto('library');

  expect(resize).not.toHaveBeenCalled();
});

it('reports a cancelled picker', async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto('library')).toEqual({ status: 'cancelled' });
});

it('does not open the camera without permission', async () => {
  expect(await pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});
