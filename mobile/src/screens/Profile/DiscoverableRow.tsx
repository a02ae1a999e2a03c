import type { MyProfile } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/ui';
import { useEditProfile } from '../../hooks/useProfile';

export function DiscoverableRow({ me }: { me: MyProfile }) {
  const { t } = useTranslation();
  const edit = useEditProfile();
  const isOn = edit.pendingInput?.discoverable ?? me.discoverable;
  const noteWhileOn = me.readOnly ? 'profile.discoverable.suspended' : 'profile.discoverable.on';
  return (
    <SwitchRow
      writes
      icon={isOn ? 'eye' : 'eye-off'}
      tone="info"
      label={t('profile.discoverable.label')}
      note={t(isOn ? noteWhileOn : 'profile.discoverable.off')}
      value={isOn}
      disabled={edit.isPending}
      onChange={(discoverable) => edit.run({ discoverable })}
    />
  );
}
