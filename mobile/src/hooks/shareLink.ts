import { appLink, type SharedLinkName } from '@cuetown/contract';
import { device } from '../platform/device';
import { toast } from '../utils/toast';

export function shareLink(kind: SharedLinkName, id: string, title: string): void {
  device()
    .sharing.shareLink(title, appLink(device().apiUrl, kind, id))
    .catch(toast.failed);
}
