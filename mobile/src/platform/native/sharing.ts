import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../device';
import { DOWNLOADS } from './files';

export const phoneSharing: Sharing = {
  async shareLink(title, url) {
    await Share.share({ title, message: `${title}\n${url}` });
  },

  async saveDownload(url, fileName, headers) {
    const folder = new Directory(Paths.cache, DOWNLOADS);
    folder.create({ idempotent: true });
    const file = await File.downloadFileAsync(url, new File(folder, fileName), { headers, idempotent: true });
    await shareAsync(file.uri);
  },
};
