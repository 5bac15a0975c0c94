import { Share } from 'react-native';
import AndroidShare from 'react-native-share';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { createSharer } from './createSharer';
import { createSharer as createAndroidSharer } from './createSharer.android';

jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ dismissedAction: true })) }));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async (_view, { result }) =>
    result === 'data-uri' ? 'data:image/png;base64,AA==' : '/cache/dua.png',
  ),
  releaseCapture: jest.fn(),
}));

const VIEW = {};

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
});

describe('on iOS', () => {
  test('shares the captured file and resolves on cancellation', async () => {
    await createSharer().shareViewAsImage(VIEW, 'dua');
    expect(Share.share).toHaveBeenCalledWith({ url: '/cache/dua.png' });
  });

  test('deletes the file even if sharing fails', async () => {
    Share.share.mockRejectedValueOnce(new Error('Share failed'));
    await expect(createSharer().shareViewAsImage(VIEW, 'dua')).rejects.toThrow('Share failed');
    expect(releaseCapture).toHaveBeenCalledWith('/cache/dua.png');
  });

  test('shares text as a message', async () => {
    await createSharer().shareText('text');
    expect(Share.share).toHaveBeenCalledWith({ message: 'text' });
  });
});

describe('on Android', () => {
  test('shares a data URI from internal storage, and cancellation is not a failure', async () => {
    await createAndroidSharer().shareViewAsImage(VIEW, 'dua');
    expect(AndroidShare.open).toHaveBeenCalledWith({
      url: 'data:image/png;base64,AA==',
      type: 'image/png',
      filename: 'dua',
      useInternalStorage: true,
      failOnCancel: false,
    });
  });

  test('rejects when the capture fails', async () => {
    captureRef.mockRejectedValueOnce(new Error('Capture failed'));
    await expect(createAndroidSharer().shareViewAsImage(VIEW, 'dua')).rejects.toThrow('Capture');
  });

  test('shares text, and cancellation is not a failure', async () => {
    await createAndroidSharer().shareText('text');
    expect(AndroidShare.open).toHaveBeenCalledWith({ message: 'text', failOnCancel: false });
  });
});
