import { i18n } from '../i18n';
import type { LocalMedia } from '../platform/files';
import type { MenuItem } from '../store/dialogStore';
import { pickPhotos } from '../utils/photos';

/** The camera and the library, as items of a menu. */
export const photoChoices = (
  limit: number,
  onPicking: (picking: Promise<LocalMedia[]>) => unknown,
): MenuItem[] => [
  { label: i18n.t('media.takePhoto'), icon: 'camera', onPress: () => onPicking(pickPhotos('camera')) },
  {
    label: i18n.t('media.choosePhoto'),
    icon: 'images',
    onPress: () => onPicking(pickPhotos('library', limit)),
  },
];
