import { MAX_PHOTO_BYTE_COUNT, MAX_PHOTO_COUNT, toPhotoFolderDraft } from '@/models/documents/photo-folder';

import type { FakeApp } from '../../../../dev/fake-app';
import { waitForever } from '../../../../dev/fakes/conditions';
import { restartTestApp, TEST_START_TIME } from '../../../../dev/testing/test-app';
import { getSharedHtml, listFilePaths, pickPhotos, REF, startDocumentApp } from './document-fixtures';

async function getPhotoFolder({ services }: FakeApp) {
  return (await services.documents.openPhotoFolder(REF))!;
}

/** The fake converter's file holds the source URI. */
async function listSourceUris(app: FakeApp) {
  const { photos } = await getPhotoFolder(app);
  return Promise.all(
    photos.map(async ({ path }) => new TextDecoder().decode(await app.fakes.fileStore.readBytes(path))),
  );
}

describe('adding photos', () => {
  it('keeps the order of selection', async () => {
    const app = await startDocumentApp();

    await pickPhotos(app, ['c', 'a', 'b']);

    expect(await listSourceUris(app)).toEqual(['c', 'a', 'b']);
  });

  it('decodes one image at a time', async () => {
    const app = await startDocumentApp();
    const { convertToJpeg } = app.fakes.imageConverter;
    const events: string[] = [];
    app.fakes.imageConverter.convertToJpeg = async (uri, options) => {
      events.push(`start ${uri}`);
      await new Promise(setImmediate);
      events.push(`end ${uri}`);
      return convertToJpeg(uri, options);
    };

    await pickPhotos(app, ['a', 'b']);

    expect(events).toEqual(['start a', 'end a', 'start b', 'end b']);
  });

  it('reports progress', async () => {
    const app = await startDocumentApp();
    const onProgress = jest.fn();

    await pickPhotos(app, ['a', 'b'], onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([0, 1].map((finishedCount) => ({ finishedCount, totalCount: 2 })));
  });

  it('converts a HEIC file that is named as a JPEG, and keeps its capture time', async () => {
    const app = await startDocumentApp();
    const convertToJpeg = jest.spyOn(app.fakes.imageConverter, 'convertToJpeg');

    await pickPhotos(app, [{ uri: 'photo.jpg', exif: { DateTimeOriginal: '2027:01:10 01:12:07' } }]);

    expect(convertToJpeg).toHaveBeenCalledWith('photo.jpg', expect.anything());
    expect((await getPhotoFolder(app)).photos[0].capturedAt).toBe('2027-01-10T00:12:07.000Z');
  });

  it('invents no capture time for a picked photo', async () => {
    const app = await startDocumentApp();

    await pickPhotos(app, ['a']);

    expect((await getPhotoFolder(app)).photos[0].capturedAt).toBeNull();
  });

  it('dates a camera photo by the clock', async () => {
    const app = await startDocumentApp();

    await app.documents.addPhotos(REF, 'camera');

    expect((await getPhotoFolder(app)).photos[0].capturedAt).toBe(TEST_START_TIME);
  });

  it('compresses further until a photo fits its size limit', async () => {
    const app = await startDocumentApp();
    app.fakes.imageConverter.convertToJpeg = async (_uri, { maxEdgePx }) => {
      const bytes = new Uint8Array(maxEdgePx > 1400 ? MAX_PHOTO_BYTE_COUNT + 1 : MAX_PHOTO_BYTE_COUNT);
      return { uri: app.fakes.fileStore.createCacheFile(bytes), widthPx: maxEdgePx, heightPx: maxEdgePx };
    };

    await pickPhotos(app, ['noisy']);

    expect((await getPhotoFolder(app)).photos[0].widthPx).toBe(1400);
  });

  it('reports an unreadable image and keeps the others', async () => {
    const app = await startDocumentApp();
    jest.spyOn(app.fakes.imageConverter, 'convertToJpeg').mockRejectedValueOnce(new Error('not an image'));

    await expect(pickPhotos(app, ['broken', 'b'])).rejects.toMatchObject({
      userMessage: 'Ein Bild ließ sich nicht lesen und fehlt in der Mappe.',
    });

    expect(await listSourceUris(app)).toEqual(['b']);
  });

  it('stops at the limit and says so', async () => {
    const app = await startDocumentApp();

    await expect(pickPhotos(app, Array(MAX_PHOTO_COUNT + 1).fill('a'))).rejects.toMatchObject({
      userMessage: expect.stringContaining('höchstens 60'),
    });

    expect((await getPhotoFolder(app)).photos).toHaveLength(MAX_PHOTO_COUNT);
  });

  it('discards the full-size copies, also when storage is full', async () => {
    const app = await startDocumentApp();
    const discardPhoto = jest.spyOn(app.fakes.photoPicker, 'discardPhoto');
    app.fakes.conditions.setState({ isStorageFull: true });

    await expect(pickPhotos(app, ['a', 'b'])).rejects.toThrow('exceeds freeBytes');

    expect(discardPhoto).toHaveBeenCalledTimes(2);
  });

  it('stores no photo folder when the picker is cancelled', async () => {
    const app = await startDocumentApp();

    await pickPhotos(app, []);

    expect(await app.documents.listPhotoFolders(REF.operationId)).toEqual([]);
  });

  it('explains a denied camera', async () => {
    const { documents, fakes } = await startDocumentApp();
    fakes.conditions.setState({ cameraPermission: 'denied' });

    await expect(documents.addPhotos(REF, 'camera')).rejects.toMatchObject({
      userMessage: expect.stringContaining('Kein Kamerazugriff'),
    });
  });

  it('recovers the photo of a camera during which the app was destroyed', async () => {
    const app = await startDocumentApp();
    app.fakes.photoPicker.capturePhoto = waitForever;
    app.fakes.photoPicker.getPendingPhotos = async () => [{ uri: 'pending', exif: {} }];
    void app.documents.addPhotos(REF, 'camera');
    await new Promise(setImmediate);

    const restartedApp = await restartTestApp(app);

    expect(await listSourceUris(restartedApp)).toEqual(['pending']);
  });
});

it.each([
  [0, ['b', 'a', 'c']],
  [2, ['a', 'c', 'b']],
])('moves a photo to index %i', async (targetIndex, expected) => {
  const app = await startDocumentApp();
  await pickPhotos(app, ['a', 'b', 'c']);

  await app.documents.movePhoto(REF, (await getPhotoFolder(app)).photos[1].id, targetIndex);

  expect(await listSourceUris(app)).toEqual(expected);
});

it('restores a removed photo at its index', async () => {
  const app = await startDocumentApp();
  await pickPhotos(app, ['a', 'b', 'c']);
  const [, photo] = (await getPhotoFolder(app)).photos;
  await app.documents.removePhoto(photo.id);

  await app.documents.restorePhoto(REF, photo, 1);

  expect(await listSourceUris(app)).toEqual(['a', 'b', 'c']);
});

it('saves a draft with its captions', async () => {
  const app = await startDocumentApp();
  await pickPhotos(app, ['a']);
  const [{ id }] = (await getPhotoFolder(app)).photos;
  const draft = {
    fileRef: '1/2',
    subject: 'VU',
    photosPerPage: 1,
    printsCaptureTime: false,
    captionsById: { [id]: '12' },
  } as const;

  await app.documents.savePhotoFolderDraft(REF, draft);

  expect(toPhotoFolderDraft(await getPhotoFolder(app))).toEqual(draft);
});

it('prints no capture time when that is switched off', async () => {
  const app = await startDocumentApp();
  await app.documents.addPhotos(REF, 'camera');
  await app.documents.savePhotoFolderDraft(REF, {
    ...toPhotoFolderDraft(await getPhotoFolder(app)),
    printsCaptureTime: false,
  });

  await app.documents.exportPhotoFolder(REF);

  expect(getSharedHtml(app)).not.toMatch(/Aufgenommen am|Aufnahmezeit/);
});

it('refuses to export a photo folder without photos', async () => {
  const { documents } = await startDocumentApp();

  await expect(documents.exportPhotoFolder(REF)).rejects.toThrow('has no photos');
});

it('removes the files of a deleted photo folder', async () => {
  const app = await startDocumentApp();
  await pickPhotos(app, ['a']);
  await app.documents.exportPhotoFolder(REF);

  await app.documents.deletePhotoFolder(REF);

  expect(await listFilePaths(app)).toEqual([]);
});
