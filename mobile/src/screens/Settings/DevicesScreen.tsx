import type { Device } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { PagedList, Screen } from '../../components/layout';
import { Button, Card, IconButton, IconTile, Inline, Stack, Text, useIsLargeText } from '../../components/ui';
import { signOut } from '../../hooks/useAuth';
import { signOutDevice, useDevices } from '../../hooks/useDevices';
import { formatAgo, formatDate } from '../../utils/format';

function DeviceCard({ device }: { device: Device }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { id, isThisOne, createdAt, lastSeenAt } = device;
  const name = device.name || t('account.devices.unnamed');
  const tone = isThisOne ? 'accent' : 'muted';
  const signOutProps = {
    writes: !isThisOne,
    onPress: () => (isThisOne ? signOut() : signOutDevice(id, name)),
  };
  return (
    <Card>
      <Inline gap={12}>
        {!isLargeText && <IconTile name="phone-portrait" size={44} tone={tone} />}
        <Stack grow gap={0}>
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone={tone}>
            {isThisOne
              ? t('account.devices.thisOne')
              : t('account.devices.seen', { ago: formatAgo(lastSeenAt) })}
          </Text>
          <Text variant="small" tone="muted">
            {t('account.devices.since', { date: formatDate(createdAt) })}
          </Text>
        </Stack>
        {!isLargeText && (
          <IconButton
            {...signOutProps}
            icon="log-out-outline"
            tone="danger"
            label={isThisOne ? t('account.devices.signOutCurrent') : t('account.devices.signOut', { name })}
          />
        )}
      </Inline>
      {isLargeText && <Button {...signOutProps} small variant="danger" label={t('auth.signOut.action')} />}
    </Card>
  );
}

export function DevicesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.devices.title')}>
      <PagedList
        list={useDevices()}
        renderItem={(device) => <DeviceCard device={device} />}
        empty={{
          icon: 'phone-portrait',
          title: t('account.devices.emptyTitle'),
          text: t('account.devices.emptyText'),
        }}
      />
    </Screen>
  );
}
