import type { Device } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { PagedList, Screen } from '../../components/layout';
import { Card, IconButton, IconTile, Inline, Stack, Text, useIsLargeText } from '../../components/ui';
import { signOut, signOutDevice, useDevices } from '../../hooks/useAuth';
import { formatAgo, formatDate } from '../../utils/format';

export function DevicesScreen() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  function renderDevice({ id, name: given, isThisOne, createdAt, lastSeenAt }: Device) {
    const name = given || t('account.devices.unnamed');
    return (
      <Card>
        <Inline gap={12}>
          {!isLargeText && <IconTile name="phone-portrait" size={44} tone={isThisOne ? 'accent' : 'muted'} />}
          <Stack grow gap={0}>
            <Text variant="strong">{name}</Text>
            <Text variant="small" tone={isThisOne ? 'accent' : 'muted'}>
              {isThisOne
                ? t('account.devices.thisOne')
                : t('account.devices.seen', { ago: formatAgo(lastSeenAt) })}
            </Text>
            <Text variant="small" tone="muted">
              {t('account.devices.since', { date: formatDate(createdAt) })}
            </Text>
          </Stack>
          <IconButton
            icon="log-out-outline"
            tone="danger"
            writes={!isThisOne}
            label={t('account.devices.end', { name })}
            onPress={() => (isThisOne ? signOut() : signOutDevice(id, name))}
          />
        </Inline>
      </Card>
    );
  }
  return (
    <Screen title={t('account.devices.title')}>
      <PagedList
        list={useDevices()}
        renderItem={renderDevice}
        empty={{
          icon: 'phone-portrait',
          title: t('account.devices.emptyTitle'),
          text: t('account.devices.emptyText'),
        }}
      />
    </Screen>
  );
}
