import type { ReportTargetKind } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showMenu } from '../../store/dialogStore';
import { IconButton } from '../ui';

interface Props {
  kind: ReportTargetKind;
  of: { id: string; name: string };
  isMine: boolean;
  onEdit: () => unknown;
  onDelete: () => unknown;
}

/** A header's menu: Edit and Delete for whoever runs the thing shown, and Report for everyone else. */
export function OwnerOptions({ kind, of: { id, name }, isMine, onEdit, onDelete }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const report = () => navigation.navigate('Report', { targetKind: kind, targetId: id });
  const open = () =>
    showMenu(name, [
      isMine && { label: t('common.edit'), icon: 'create', writes: true, onPress: onEdit },
      isMine && {
        label: t('common.delete'),
        icon: 'trash',
        writes: true,
        destructive: true,
        onPress: onDelete,
      },
      !isMine && { label: t('common.report'), icon: 'flag', writes: true, onPress: report },
    ]);
  return <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={open} />;
}
