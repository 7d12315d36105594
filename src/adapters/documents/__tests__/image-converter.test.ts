import { ImageManipulator } from 'expo-image-manipulator';

import { imageConverter } from '../image-converter';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const OPTIONS = { maxEdgePx: 1600, quality: 0.75 };

/** Simulates an image that decodes to an upright 3000 x 4000. */
function mockManipulator() {
  const release = jest.fn();
  const saveAsync = jest.fn(async () => ({ uri: 'cache:///result.jpg', width: 1200, height: 1600 }));
  const context = {
    release,
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width: 3000, height: 4000, release, saveAsync }),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { ...context, saveAsync };
}

it('resizes by the decoded size, which has the orientation applied', async () => {
  const { resize } = mockManipulator();

  await imageConverter.convertToJpeg('photo.jpg', OPTIONS);

  expect(resize).toHaveBeenCalledWith({ width: 1200, height: 1600 });
});

it('encodes a JPEG whatever the source is named', async () => {
  const { saveAsync } = mockManipulator();

  await imageConverter.convertToJpeg('photo.jpg', OPTIONS);

  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.75 });
});

it('releases both images and the context when saving fails', async () => {
  const { saveAsync, release } = mockManipulator();
  saveAsync.mockRejectedValue(new Error('no space'));

  await expect(imageConverter.convertToJpeg('photo.jpg', OPTIONS)).rejects.toThrow('no space');

  expect(release).toHaveBeenCalledTimes(3);
});
