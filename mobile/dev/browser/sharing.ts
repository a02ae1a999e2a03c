import type { Sharing } from '../../src/platform/device';
import { toast } from '../../src/utils/toast';

export function saveBlob(blob: Blob, fileName: string): void {
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: fileName }).click();
}

export const browserSharing: Sharing = {
  async shareLink(_, url) {
    await navigator.clipboard.writeText(url);
    toast.done('Link copied');
  },

  async saveDownload({ url, fileName, headers }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`The download failed with status ${response.status}`);
    saveBlob(await response.blob(), fileName);
    return true;
  },
};
