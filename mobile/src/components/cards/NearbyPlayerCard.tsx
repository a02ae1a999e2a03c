import type { PlayerCard } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { dotted, formatKm } from '../../utils/format';
import { describeActiveOffer, describeLevel } from '../../utils/playerText';
import { Avatar, CardButton, GameTags, Icon, Stack, Text } from '../ui';
import { CardBody, CardTitle } from './CardLayout';

export function NearbyPlayerCard({ player }: { player: PlayerCard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, displayName, distanceKm, gameTypes } = player;
  const distance = distanceKm !== null && formatKm(distanceKm);
  const level = describeLevel(player);
  const offer = describeActiveOffer(player);
  return (
    <CardButton
      label={dotted(
        displayName,
        distance,
        level,
        ...gameTypes.map((game) => t(`common.games.${game}`)),
        offer,
      )}
      onPress={() => navigation.navigate('PlayerProfile', { id })}
    >
      <CardBody picture={<Avatar name={displayName} url={player.thumbnailUrl} size={48} ringed={!!offer} />}>
        <Stack gap={0}>
          <CardTitle title={displayName} figure={distance} />
          <Text variant="small" tone="muted">
            {level}
          </Text>
        </Stack>
        <GameTags games={gameTypes} />
        {!!offer && (
          <Text variant="small" tone="accent">
            <Icon name="flash" size={13} tone="accent" /> {offer}
          </Text>
        )}
      </CardBody>
    </CardButton>
  );
}
