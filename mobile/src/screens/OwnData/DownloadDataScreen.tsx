import { useTranslation } from 'react-i18next';
import { Screen, Scroll } from '../../components/layout';
import { Button, IconTile, InfoRow, Note, RowGroup, Stack, Text } from '../../components/ui';
import { useArchiveDownload } from '../../hooks/useOwnAccount';
import { useIsOnline } from '../../hooks/useSession';
import { messageOf } from '../../utils/failure';

const ARCHIVE_SECTIONS = [
  { name: 'account', icon: 'person' },
  { name: 'content', icon: 'albums' },
  { name: 'media', icon: 'images' },
] as const;

export function DownloadDataScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { startDownload, isPending, receivedBytes, error, savedFileName } = useArchiveDownload();
  const megabytes = (receivedBytes / 2 ** 20).toLocaleString(undefined, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  return (
    <Screen
      title={t('ownData.download.title')}
      footer={
        <>
          {error && <Note tone="danger" text={messageOf(error)} />}
          {!!savedFileName && (
            <Note
              tone="accent"
              icon="checkmark-circle"
              text={t('ownData.download.done', { fileName: savedFileName })}
            />
          )}
          <Button
            icon="download"
            label={isPending ? t('ownData.download.progress', { megabytes }) : t('ownData.download.action')}
            busy={isPending}
            disabled={!isOnline}
            onPress={startDownload}
          />
        </>
      }
    >
      <Scroll>
        <Stack align="center">
          <IconTile name="archive" tone="info" size={64} />
          <Text role="heading" variant="heading" centred>
            {t('ownData.download.headline')}
          </Text>
          <Text tone="muted" centred>
            {t('ownData.download.intro')}
          </Text>
        </Stack>
        <RowGroup title={t('ownData.download.inside')}>
          {ARCHIVE_SECTIONS.map(({ name, icon }) => (
            <InfoRow
              key={name}
              icon={icon}
              tone="info"
              label={t(`ownData.download.sections.${name}.label`)}
              note={t(`ownData.download.sections.${name}.note`)}
            />
          ))}
        </RowGroup>
        <Note tone="warning" icon="lock-closed" text={t('ownData.download.private')} />
      </Scroll>
    </Screen>
  );
}
