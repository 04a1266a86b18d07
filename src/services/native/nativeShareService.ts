import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { ShareService } from '@/services/device';

export const nativeShareService: ShareService = {
  async shareLink({ url, message }) {
    // Android ignores the url field.
    await Share.share(Platform.OS === 'ios' ? { message, url } : { message: `${message}\n${url}` });
  },

  async shareJsonFile({ fileName, content }) {
    // The file stays in the cache: on Android the receiving app reads it after shareAsync resolves.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    await file.write(content);
    await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
