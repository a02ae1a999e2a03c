import { NOTICE_GROUPS, type MyProfile } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { RowGroup, SwitchRow } from '../../components/ui';
import { useEditProfile } from '../../hooks/useProfile';

const ICONS = {
  messages: 'chatbubbles',
  connections: 'person-add',
  comments: 'chatbubble',
  events: 'trophy',
  teams: 'people',
} as const;

export function NotificationToggles({ me }: { me: MyProfile }) {
  const { t } = useTranslation();
  const edit = useEditProfile();
  const muted = edit.pendingInput?.mutedNotices ?? me.mutedNotices;
  return (
    <RowGroup title={t('account.groups.notifications')}>
      {NOTICE_GROUPS.map((group) => (
        <SwitchRow
          key={group}
          writes
          icon={ICONS[group]}
          label={t(`account.notifications.${group}`)}
          value={!muted.includes(group)}
          disabled={edit.isPending}
          onChange={(isOn) =>
            edit.run({ mutedNotices: isOn ? muted.filter((other) => other !== group) : [...muted, group] })
          }
        />
      ))}
    </RowGroup>
  );
}
