import type { CancelScope } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui';
import { deleteEvent, describeWhoIsTold, useCancelEvent, type DisplayedEvent } from '../../hooks/useEvents';
import { useMyId } from '../../hooks/useSession';
import { confirm, showMenu, type MenuItem } from '../../store/dialogStore';
import { statusOf } from '../../utils/eventText';
import { toast } from '../../utils/toast';

/** The organiser's tools, or Report for everyone else. */
export function EventMenu({ event }: { event: DisplayedEvent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = event;
  const cancel = useCancelEvent(id);
  const isMine = useMyId() === event.organizerUserId;
  const canChange = isMine && statusOf(event) === 'scheduled';

  function cancelItem(scope: CancelScope): MenuItem {
    const what = event.seriesId ? scope : 'event';
    const label = t(`events.cancel.${what}`);
    const told = scope === 'thisDate' ? describeWhoIsTold(event) : t('events.cancel.allTold');
    const question = {
      title: t(`events.cancel.${what}Title`),
      message: t('events.cancel.message', { told }),
      confirmLabel: label,
      cancelLabel: t('events.cancel.keep'),
      destructive: true,
    };
    const onPress = async () =>
      (await confirm(question)) && cancel.run(scope, () => toast.done(t('events.cancel.done')));
    return { label, icon: 'close-circle', destructive: true, writes: true, onPress };
  }

  const open = () =>
    showMenu(event.title, [
      canChange && {
        label: t('events.form.editTitle'),
        icon: 'create',
        writes: true,
        onPress: () => navigation.navigate('EventForm', { id }),
      },
      canChange && cancelItem('thisDate'),
      canChange && !!event.laterDates && cancelItem('fromThisDate'),
      isMine && {
        label: t('events.delete.action'),
        icon: 'trash',
        destructive: true,
        writes: true,
        onPress: () => deleteEvent(event, () => navigation.goBack()),
      },
      !isMine && {
        label: t('common.report'),
        icon: 'flag',
        writes: true,
        onPress: () => navigation.navigate('Report', { targetKind: 'event', targetId: id }),
      },
    ]);
  return (
    <IconButton icon="ellipsis-horizontal" label={t('common.more')} busy={cancel.isPending} onPress={open} />
  );
}
