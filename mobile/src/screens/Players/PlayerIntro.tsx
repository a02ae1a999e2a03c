import type { PlayerProfile } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Note, Stack } from '../../components/ui';
import { useStartConversation } from '../../hooks/useChats';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useBlock } from '../../hooks/usePlayers';
import { dotted, formatKm } from '../../utils/format';
import { describeActiveOffer, describeLevel } from '../../utils/playerText';
import { ProfileHeader } from '../Profile/ProfileHeader';
import { ConnectionButtons } from './ConnectionButtons';

/** What stands above a player's posts. */
export function PlayerIntro({ player, isMe }: { player: PlayerProfile; isMe: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { confirmBlock, isBlocking } = useBlock();
  const startConversation = useStartConversation();
  const { displayName, distanceKm, connection } = player;
  const offer = describeActiveOffer(player);
  const away = distanceKm !== null && t('players.away', { distance: formatKm(distanceKm) });
  const connectionButtons = <ConnectionButtons player={player} state={connection} />;
  return (
    <>
      {isMe && <Note icon="eye" text={t(away ? 'players.asOthers.note' : 'players.asOthers.hiddenNote')} />}
      <ProfileHeader
        player={player}
        summary={dotted(
          describeLevel(player),
          away,
          connection === 'connected' && t('players.connection.connected'),
        )}
      />
      {!!offer && <Note tone="accent" icon="flash" text={offer} />}
      {connection === 'received' && (
        <Note icon="person-add" text={t('players.connection.asks', { name: displayName })}>
          <ButtonRow>{connectionButtons}</ButtonRow>
        </Note>
      )}
      {!isMe && (
        <Stack>
          <ButtonRow>
            <Button
              small
              grow
              writes
              icon="chatbubble"
              label={t('players.message')}
              busy={startConversation.isPending}
              onPress={() => startConversation.open(player.id)}
            />
            {connection !== 'received' && connectionButtons}
          </ButtonRow>
          <ButtonRow>
            <Button
              small
              grow
              writes
              variant="glass"
              icon="ban"
              label={t('players.block.action')}
              busy={isBlocking}
              onPress={() => confirmBlock(player, closeScreen)}
            />
            <Button
              small
              grow
              writes
              variant="glass"
              icon="flag-outline"
              label={t('common.report')}
              onPress={() => navigation.navigate('Report', { targetKind: 'user', targetId: player.id })}
            />
          </ButtonRow>
        </Stack>
      )}
    </>
  );
}
