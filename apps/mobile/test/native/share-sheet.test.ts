import { Share } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import AndroidShare from 'react-native-share';
import { openShareDialog as openAndroidShareDialog } from '@/platform/native/share-dialog.android';
import { shareSheet } from '@/platform/native/share-sheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: { writeFile: jest.fn() },
}));

beforeEach(() => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
});

it('shares text as a message', async () => {
  await shareSheet.shareText('Order 38');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Order 38' });
});

it.each([
  ['bytes', new Uint8Array([0x25, 0x50, 0x44, 0x46]), 'JVBERg=='],
  ['text as UTF-8 with its byte order mark', '\uFEFF本', '77u/5pys'],
])('writes %s to the cache directory', async (_name, content, expectedBase64) => {
  await shareSheet.shareFile({ name: 'export', mimeType: 'application/octet-stream', content });

  expect(FileSystem.writeFile).toHaveBeenCalledWith('/cache/export', expectedBase64, 'base64');
});

it.each([
  ['Order 38.csv', 'file:///cache/Order%2038.csv'],
  ['../A/B#1.csv', 'file:///cache/..-A-B-1.csv'],
])('shares the file %s by the URL %s', async (name, expectedUrl) => {
  await shareSheet.shareFile({ name, mimeType: 'text/csv', content: '' });

  expect(Share.share).toHaveBeenCalledWith({ url: expectedUrl, type: 'text/csv' });
});

it('does not treat cancellation as a failure on Android', async () => {
  await openAndroidShareDialog({ message: 'Order 38' });

  expect(AndroidShare.open).toHaveBeenCalledWith({ message: 'Order 38', failOnCancel: false });
});
