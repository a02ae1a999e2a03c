import type { Block } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { PagedList, Screen } from '../../components/layout';
import { Avatar, Button, Card, Inline, Stack, Text } from '../../components/ui';
import { useBlocks, useUnblock } from '../../hooks/usePlayers';
import { formatDate } from '../../utils/format';
import { toast } from '../../utils/toast';

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const unblock = useUnblock();
  const renderBlock = ({ blockedId, displayName: name, createdAt }: Block) => (
    <Card>
      <Inline gap={12}>
        <Avatar name={name} />
        <Stack grow gap={0}>
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone="muted">
            {t('players.blocked.since', { date: formatDate(createdAt) })}
          </Text>
        </Stack>
        <Button
          small
          writes
          variant="glass"
          label={t('players.blocked.unblock')}
          busy={unblock.pendingInput === blockedId}
          onPress={() => unblock.run(blockedId, () => toast.done(t('players.blocked.done', { name })))}
        />
      </Inline>
    </Card>
  );
  return (
    <Screen title={t('players.blocked.title')}>
      <PagedList
        list={useBlocks()}
        renderItem={renderBlock}
        empty={{
          icon: 'shield-checkmark',
          title: t('players.blocked.emptyTitle'),
          text: t('players.blocked.emptyText'),
        }}
      />
    </Screen>
  );
}
