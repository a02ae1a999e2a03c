import { Share } from 'react-native';
import type { Sharing } from '../device';
import { saveDownload } from './saveDownload';

export const phoneSharing: Sharing = {
  async shareLink(title, url) {
    await Share.share({ title, message: `${title}\n${url}` });
  },

  saveDownload,
};
