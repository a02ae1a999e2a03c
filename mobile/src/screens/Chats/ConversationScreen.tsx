import type { PlayerSummary } from '@cuetown/contract';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '../../components/layout';
import { IconButton, Note } from '../../components/ui';
import { useConversation } from '../../hooks/useChats';
import { outbox, useThread } from '../../hooks/useMessages';
import { useBlock, useUnblock } from '../../hooks/usePlayers';
import type { LocalMedia } from '../../platform/files';
import { showMenu } from '../../store/dialogStore';
import type { ScreenProps } from '../../utils/routes';
import { otherNameIn } from './chatText';
import { ListingBanner } from './ListingBanner';
import { MessageBox } from './MessageBox';
import { Thread, type ThreadView } from './Thread';

export function ConversationScreen({ navigation, route }: ScreenProps<'Conversation'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useConversation(id);
  const conversation = query.data;
  const player = conversation?.player;
  const thread = useThread(id);
  const threadView = useRef<ThreadView>(null);
  const { confirmBlock, isBlocking } = useBlock();
  const { unblockPlayer, pendingPlayerId } = useUnblock();

  function send(text: string, photos: LocalMedia[]) {
    outbox.send({ conversationId: id, text, photos });
    threadView.current?.scrollToOffset({ offset: 0, animated: false });
  }

  /** Moderators cannot open a chat, so its report names the player's latest message, which brings those before it. */
  function report(playerId: string) {
    const latest = thread.list.items.find(({ senderId, deleted }) => senderId === playerId && !deleted);
    navigation.navigate('Report', {
      targetKind: latest ? 'message' : 'user',
      targetId: latest?.id ?? playerId,
    });
  }

  const offerOptions = (other: PlayerSummary, isBlocked: boolean) =>
    showMenu(other.displayName, [
      !isBlocked && {
        label: t('chat.viewProfile'),
        icon: 'person',
        onPress: () => navigation.navigate('PlayerProfile', { id: other.id }),
      },
      { label: t('common.report'), icon: 'flag', writes: true, onPress: () => report(other.id) },
      !isBlocked && {
        label: t('players.block.action'),
        icon: 'ban',
        writes: true,
        destructive: true,
        onPress: () => confirmBlock(other),
      },
      isBlocked && {
        label: t('players.blocked.unblock'),
        icon: 'lock-open',
        writes: true,
        onPress: () => unblockPlayer(other),
      },
    ]);

  return (
    <Screen
      title={conversation ? otherNameIn(conversation) : t('chat.title')}
      action={
        player && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('chat.options')}
            busy={isBlocking || pendingPlayerId !== undefined}
            onPress={() => offerOptions(player, conversation.blockedByMe)}
          />
        )
      }
      footer={
        conversation && (
          <>
            {conversation.blockedByMe && player && (
              <Note tone="warning" icon="ban" text={t('chat.blocked')} />
            )}
            {player ? <MessageBox key={id} onSend={send} /> : <Note text={t('chat.closed')} />}
          </>
        )
      }
    >
      <Loaded query={query}>
        {(loaded) => (
          <>
            <ListingBanner conversation={loaded} />
            <Thread ref={threadView} conversation={loaded} {...thread} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
