import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { ShareService } from '@/services/device';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export const nativeShareService: ShareService = {
  async shareLink({ url, message }) {
    // Android ignores the url field.
    await Share.share(Platform.OS === 'ios' ? { message, url } : { message: `${message}\n${url}` });
  },

  async shareJsonFile({ fileName, content }) {
    // The file outlives this call: on Android the receiving app reads it after shareAsync resolves.
    getSharedDirectory().create({ idempotent: true });
    const file = new File(getSharedDirectory(), fileName);
    file.create({ overwrite: true });
    await file.write(content);
    await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
