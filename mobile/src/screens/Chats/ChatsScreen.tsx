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
import { useFailedConversationIds } from '../../hooks/useMessages';
import { useMyId } from '../../hooks/useSession';
import type { Tone } from '../../theme';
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

/** The row's last line. A blocked player's message is never previewed. */
function usePreview({ id, blockedByMe, lastMessage, unreadCount }: Conversation): {
  text: string;
  tone: Tone;
} {
  const { t } = useTranslation();
  const isMine = lastMessage?.senderId === useMyId();
  const hasFailedMessage = useFailedConversationIds().includes(id);
  if (blockedByMe) return { text: t('chat.blockedPreview'), tone: 'muted' };
  if (hasFailedMessage && unreadCount === 0) return { text: t('chat.notSentPreview'), tone: 'danger' };
  const text = lastMessage ? gistOf(lastMessage) : '';
  return { text: isMine ? t('chat.mine', { text }) : text, tone: unreadCount > 0 ? 'text' : 'muted' };
}

function ConversationCard({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const NameAndTime = isLargeText ? Stack : Inline;
  const { id, player, lastMessage: last, unreadCount: count } = conversation;
  const name = otherNameIn(conversation);
  const subject = subjectOf(conversation);
  const preview = usePreview(conversation);
  const time = last && formatAgo(last.createdAt);
  const label = dotted(name, subject, preview.text, time);
  return (
    <CardButton
      label={count ? t('common.withUnread', { label, count }) : label}
      onPress={() => navigation.navigate('Conversation', { id })}
    >
      <Inline gap={12}>
        {!isLargeText && <Avatar name={player ? name : '?'} url={player?.thumbnailUrl} size={48} />}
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
            <Text variant={count ? 'smallStrong' : 'small'} tone={preview.tone} numberOfLines={1}>
              {preview.text}
            </Text>
            <CountBadge count={count} />
          </Inline>
        </Stack>
      </Inline>
    </CardButton>
  );
}

const styles = StyleSheet.create({ time: { flexShrink: 0 } });
