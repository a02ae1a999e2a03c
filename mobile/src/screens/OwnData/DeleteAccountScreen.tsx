import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen, Scroll } from '../../components/layout';
import { Button, InfoRow, Note, Row, RowGroup, Stack, SwitchRow, Text } from '../../components/ui';
import { useDeleteAccount, useDeletionPreview } from '../../hooks/useOwnAccount';
import { useIsOnline, useIsReadOnly } from '../../hooks/useSession';
import { confirm } from '../../store/dialogStore';
import { formatDate } from '../../utils/format';
import type { ScreenProps } from '../../utils/routes';
import { DeletionEffects } from './DeletionEffects';

const GENERAL_EFFECTS = [
  { name: 'erased', icon: 'eye-off', tone: 'danger' },
  { name: 'retained', icon: 'location', tone: 'info' },
  { name: 'recovery', icon: 'arrow-undo', tone: 'accent' },
] as const;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const query = useDeletionPreview();
  const deletion = useDeleteAccount();
  const isOnline = useIsOnline();
  const isSuspended = useIsReadOnly();
  const [eraseMessages, setEraseMessages] = useState(false);
  const date = query.data ? formatDate(query.data.purgeAt) : '';
  const messagesNote = t(
    eraseMessages ? 'ownData.deleteAccount.messages.erased' : 'ownData.deleteAccount.messages.kept',
  );

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('ownData.deleteAccount.confirm.title'),
      message: t('ownData.deleteAccount.confirm.message', { date, messagesNote }),
      confirmLabel: t('ownData.deleteAccount.confirm.action'),
      destructive: true,
    });
    if (isConfirmed) deletion.run({ eraseMessages });
  }

  return (
    <Screen
      title={t('ownData.deleteAccount.title')}
      footer={
        // Not marked `writes`: suspended users must be able to delete their account.
        query.data && (
          <Button
            variant="danger"
            label={t('ownData.deleteAccount.action')}
            busy={deletion.isPending}
            disabled={!isOnline}
            onPress={confirmDeletion}
          />
        )
      }
    >
      <Loaded query={query}>
        {(preview) => (
          <Scroll>
            <Stack gap="xs">
              <Text role="heading" variant="heading">
                {t('ownData.deleteAccount.headline')}
              </Text>
              <Text tone="muted">{t('ownData.deleteAccount.intro', { date })}</Text>
            </Stack>
            <RowGroup>
              <Row
                icon="download"
                tone="info"
                label={t('ownData.download.title')}
                note={t('ownData.deleteAccount.downloadNote')}
                onPress={() => navigation.navigate('DownloadData')}
              />
              <SwitchRow
                icon="chatbubbles"
                tone="info"
                label={t('ownData.deleteAccount.messages.erase')}
                note={messagesNote}
                value={eraseMessages}
                onChange={setEraseMessages}
              />
            </RowGroup>
            <DeletionEffects preview={preview} />
            <RowGroup title={t('ownData.deleteAccount.general.title')}>
              {GENERAL_EFFECTS.map(({ name, icon, tone }) => (
                <InfoRow
                  key={name}
                  icon={icon}
                  tone={tone}
                  label={t(`ownData.deleteAccount.general.${name}.label`)}
                  note={t(`ownData.deleteAccount.general.${name}.note`, { date })}
                />
              ))}
            </RowGroup>
            {isSuspended && <Note tone="warning" text={t('ownData.deleteAccount.suspensionNote')} />}
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
