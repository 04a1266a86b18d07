import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { nativeShareService } from './nativeShareService';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const LINK = { url: 'https://example.com/l/1', message: 'Blue chair' };
const JSON_FILE = { fileName: 'komshu-data.json', content: '{"displayName":"Işık"}' };

test('passes the URL in the field that the platform shares', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction', activityType: undefined });

  await nativeShareService.shareLink(LINK);

  const field = Platform.OS === 'ios' ? 'url' : 'message';
  expect(share.mock.lastCall?.[0]).toHaveProperty(field, expect.stringContaining(LINK.url));
});

test('resolves when the share sheet is dismissed', async () => {
  jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'dismissedAction', activityType: undefined });

  await expect(nativeShareService.shareLink(LINK)).resolves.toBeUndefined();
});

test('shares a file that holds the JSON content', async () => {
  await nativeShareService.shareJsonFile(JSON_FILE);

  const [uri = ''] = jest.mocked(Sharing.shareAsync).mock.lastCall ?? [];
  expect(await new File(uri).text()).toBe(JSON_FILE.content);
});

test('deleteSharedFiles deletes a shared file', async () => {
  await nativeShareService.shareJsonFile(JSON_FILE);
  const [uri = ''] = jest.mocked(Sharing.shareAsync).mock.lastCall ?? [];

  await nativeShareService.deleteSharedFiles();

  expect(new File(uri).exists).toBe(false);
});

test('rejects when the share sheet cannot open', async () => {
  jest.mocked(Sharing.shareAsync).mockRejectedValueOnce(new Error('No activity found'));

  await expect(nativeShareService.shareJsonFile(JSON_FILE)).rejects.toThrow('No activity found');
});
