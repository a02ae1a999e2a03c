import type { Conversation, Message } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { DateTime } from 'luxon';
import { memo, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { NotLoaded, Scroll } from '../../components/layout';
import { Button, EmptyState, Stack, Text } from '../../components/ui';
import type { List } from '../../hooks/useList';
import { deleteMessage, outbox } from '../../hooks/useMessages';
import { useIsOnline, useMyId } from '../../hooks/useSession';
import { useSendingMessagesStore, type Unsent } from '../../store/chatStore';
import type { MenuItem } from '../../store/dialogStore';
import { spacing } from '../../theme';
import { formatDay, formatTime } from '../../utils/format';
import { Bubble } from './Bubble';
import { otherNameIn } from './chatText';

export type ThreadView = FlatList<Message | Unsent>;

interface Props {
  conversation: Conversation;
  list: List<Message>;
  unsent: Unsent[];
  ref: Ref<ThreadView>;
}

/** The list is upside down, so it starts at the newest message and stays there when the keyboard opens. */
export function Thread({ conversation, list: { items, query, loadNextPage }, unsent, ref }: Props) {
  const { t } = useTranslation();
  const myId = useMyId();
  const isOnline = useIsOnline();
  const rows = [...unsent, ...items];
  if (rows.length === 0) {
    const text = t(conversation.listingId ? 'chat.start.listingText' : 'chat.start.text');
    return (
      <Scroll>
        {query.data ? (
          <EmptyState icon="chatbubbles" title={t('chat.start.title')} text={text} />
        ) : (
          <NotLoaded query={query} />
        )}
      </Scroll>
    );
  }

  const loadOlderMessages = () => void (query.hasNextPage && loadNextPage());
  const loader = (label: string, onPress: () => unknown) =>
    isOnline ? (
      <Button small variant="ghost" label={label} busy={query.isFetching} onPress={onPress} />
    ) : null;
  return (
    <FlatList
      ref={ref}
      inverted
      tabIndex={0}
      data={rows}
      keyExtractor={(row) => ('id' in row ? row.id : row.clientId)}
      renderItem={({ item, index }) =>
        'id' in item ? (
          <StoredMessage
            message={item}
            from={item.senderId === myId ? undefined : otherNameIn(conversation)}
            previousAt={items[index - unsent.length + 1]?.createdAt}
          />
        ) : (
          <UnsentMessage unsent={item} />
        )
      }
      onEndReached={loadOlderMessages}
      onEndReachedThreshold={0.5}
      ListHeaderComponent={
        query.isError && !query.isFetchNextPageError ? loader(t('chat.loadNewer'), query.refetch) : null
      }
      ListFooterComponent={query.hasNextPage ? loader(t('chat.loadOlder'), loadOlderMessages) : null}
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 80 }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

interface StoredProps {
  message: Message;
  from?: string;
  /** When the message before it was sent. */
  previousAt?: string;
}

const StoredMessage = memo(function StoredMessage({ message, from, previousAt }: StoredProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sentAt = DateTime.fromISO(message.createdAt);
  const startsDay = !previousAt || !sentAt.hasSame(DateTime.fromISO(previousAt), 'day');
  const report = () => navigation.navigate('Report', { targetKind: 'message', targetId: message.id });
  const option: MenuItem = from
    ? { label: t('common.report'), icon: 'flag', writes: true, onPress: report }
    : {
        label: t('common.delete'),
        icon: 'trash',
        writes: true,
        destructive: true,
        onPress: () => deleteMessage(message),
      };
  return (
    <Stack style={styles.row}>
      {startsDay && (
        <Text variant="label" tone="muted" centred style={styles.day}>
          {formatDay(sentAt)}
        </Text>
      )}
      <Bubble
        {...message}
        isPrivate
        from={from}
        note={formatTime(sentAt)}
        options={message.deleted ? [] : [option]}
      />
    </Stack>
  );
});

function UnsentMessage({ unsent }: { unsent: Unsent }) {
  const { t } = useTranslation();
  const hasFailed = useSendingMessagesStore((sending) => !sending[unsent.clientId]);
  const options: MenuItem[] = [
    { label: t('chat.resend'), icon: 'refresh', writes: true, onPress: () => outbox.resend(unsent) },
    { label: t('chat.discard'), icon: 'trash', destructive: true, onPress: () => outbox.discard(unsent) },
  ];
  return (
    <Stack gap="xs" align="flex-end" style={styles.row}>
      <Bubble
        text={unsent.text}
        photos={unsent.photos.map(({ uri }) => ({ url: uri }))}
        note={t(hasFailed ? 'chat.notSent' : 'chat.sending')}
        hasFailed={hasFailed}
        options={hasFailed ? options : []}
      />
      {hasFailed && (
        <Text role="alert" variant="captionStrong" tone="danger" style={styles.error}>
          {unsent.refusal ?? t('chat.notSentHint')}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  row: { paddingVertical: 3 },
  error: { textAlign: 'right' },
  day: { marginTop: 12 },
});
