import type { Conversation } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PagedList, TabScreen } from '../../components/layout';
import {
  Avatar,
  CardButton,
  CountBadge,
  Icon,
  Inline,
  Stack,
  Text,
  useIsLargeText,
} from '../../components/ui';
import { useConversations } from '../../hooks/useChats';
import { useFindPlayers } from '../../hooks/useFindPlayers';
import { useMyId } from '../../hooks/useSession';
import { dotted, formatAgo } from '../../utils/format';
import { gistOf, otherNameIn, subjectOf } from './chatText';

export function ChatsScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.Chats')}>
      <PagedList
        list={useConversations()}
        renderItem={(conversation) => <ConversationCard conversation={conversation} />}
        empty={{
          icon: 'chatbubbles',
          title: t('chat.empty.title'),
          text: t('chat.empty.text'),
          actions: [useFindPlayers()],
        }}
      />
    </TabScreen>
  );
}

function ConversationCard({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const myId = useMyId();
  const NameAndTime = useIsLargeText() ? Stack : Inline;
  const { id, player, lastMessage: last, unreadCount: count } = conversation;
  const name = otherNameIn(conversation);
  const subject = subjectOf(conversation);
  const preview = last && (last.senderId === myId ? t('chat.mine', { text: gistOf(last) }) : gistOf(last));
  const time = last && formatAgo(last.createdAt);
  const label = dotted(name, subject, preview, time);
  return (
    <CardButton
      label={count ? t('common.withUnread', { label, count }) : label}
      onPress={() => navigation.navigate('Conversation', { id })}
    >
      <Inline gap={12}>
        <Avatar name={player ? name : '?'} url={player?.thumbnailUrl} size={48} />
        <Stack gap={2} grow>
          <NameAndTime gap="xs" justify="space-between">
            <Text variant="strong" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="caption" tone={count ? 'accent' : 'muted'} style={styles.time}>
              {time}
            </Text>
          </NameAndTime>
          {!!subject && (
            <Inline gap="xs">
              <Icon name="pricetag" size={12} tone="accent" />
              <Text variant="captionStrong" tone="accent" numberOfLines={1}>
                {subject}
              </Text>
            </Inline>
          )}
          <Inline justify="space-between">
            <Text variant={count ? 'smallStrong' : 'small'} tone={count ? 'text' : 'muted'} numberOfLines={1}>
              {preview}
            </Text>
            <CountBadge count={count} />
          </Inline>
        </Stack>
      </Inline>
    </CardButton>
  );
}

const styles = StyleSheet.create({ time: { flexShrink: 0 } });
