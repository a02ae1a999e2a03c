import type { Block } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { PagedList, Screen } from '../../components/layout';
import { Button, Card, Inline, Stack, Text, useIsLargeText } from '../../components/ui';
import { useBlocks, useUnblock } from '../../hooks/usePlayers';
import { confirm } from '../../store/dialogStore';
import { formatDate } from '../../utils/format';

function BlockedUserCard({ block: { blockedId, displayName, createdAt } }: { block: Block }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const Layout = isLargeText ? Stack : Inline;
  const { unblockPlayer, pendingPlayerId } = useUnblock();

  async function confirmUnblock() {
    const isConfirmed = await confirm({
      title: t('players.blocked.confirmTitle', { name: displayName }),
      message: t('players.blocked.confirmMessage'),
      confirmLabel: t('players.blocked.unblock'),
    });
    if (isConfirmed) unblockPlayer({ id: blockedId, displayName });
  }

  return (
    <Card>
      <Layout>
        <Stack grow={!isLargeText} gap={0}>
          <Text variant="strong">{displayName}</Text>
          <Text variant="caption" tone="muted">
            {t('players.blocked.since', { date: formatDate(createdAt) })}
          </Text>
        </Stack>
        <Button
          small
          writes
          variant="glass"
          label={t('players.blocked.unblock')}
          busy={pendingPlayerId === blockedId}
          onPress={confirmUnblock}
        />
      </Layout>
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
