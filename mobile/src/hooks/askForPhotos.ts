import { i18n } from '../i18n';
import type { LocalMedia } from '../platform/files';
import { showMenu, type MenuItem } from '../store/dialogStore';
import { pickPhotos, type PhotoSource } from '../utils/photos';
import { toast } from '../utils/toast';

interface Request {
  title: string;
  limit?: number;
  onPicked: (photos: [LocalMedia, ...LocalMedia[]]) => void;
  /** Further choices in the same menu. */
  more?: (MenuItem | false)[];
}

/** Offers the camera and the library. */
export function askForPhotos({ title, limit, onPicked, more = [] }: Request): void {
  const from = (source: PhotoSource) => () =>
    pickPhotos(source, limit).then(([first, ...rest]) => first && onPicked([first, ...rest]), toast.failed);
  showMenu(title, [
    { label: i18n.t('media.takePhoto'), icon: 'camera', onPress: from('camera') },
    { label: i18n.t('media.choosePhoto'), icon: 'images', onPress: from('library') },
    ...more,
  ]);
}
