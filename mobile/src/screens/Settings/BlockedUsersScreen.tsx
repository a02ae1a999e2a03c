import type { Block } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { PagedList, Screen } from '../../components/layout';
import { Avatar, Button, Card, Inline, Stack, Text, useIsLargeText } from '../../components/ui';
import { useBlocks, useUnblock } from '../../hooks/usePlayers';
import { formatDate } from '../../utils/format';

function BlockedUserCard({ block: { blockedId, displayName, createdAt } }: { block: Block }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const unblock = useUnblock();
  const unblockButton = (
    <Button
      small
      writes
      variant="glass"
      label={t('players.blocked.unblock')}
      busy={unblock.pendingInput?.id === blockedId}
      onPress={() => unblock.run({ id: blockedId, displayName })}
    />
  );
  return (
    <Card>
      <Inline gap={12}>
        <Avatar name={displayName} />
        <Stack grow gap={0}>
          <Text variant="strong" numberOfLines={3}>
            {displayName}
          </Text>
          <Text variant="caption" tone="muted">
            {t('players.blocked.since', { date: formatDate(createdAt) })}
          </Text>
        </Stack>
        {!isLargeText && unblockButton}
      </Inline>
      {isLargeText && unblockButton}
    </Card>
  );
}

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('players.blocked.title')}>
      <PagedList
        list={useBlocks()}
        renderItem={(block) => <BlockedUserCard block={block} />}
        empty={{
          icon: 'shield-checkmark',
          title: t('players.blocked.emptyTitle'),
          text: t('players.blocked.emptyText'),
        }}
      />
    </Screen>
  );
}
