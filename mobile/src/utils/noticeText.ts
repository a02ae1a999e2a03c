import type { Notice } from '@cuetown/contract';
import { i18n } from '../i18n';

export const describeNotice = ({ kind, actor, title }: Notice): string =>
  i18n.t(`notices.kinds.${kind}`, {
    name: actor?.displayName ?? i18n.t('notices.someone'),
    title: title ?? i18n.t('notices.deletedEvent'),
  });
