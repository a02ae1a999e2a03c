import { GAME_TYPES, type GameType } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { Ball } from './Ball';
import type { Option } from './FilterChip';
import { Inline } from './Stack';
import { Tag } from './Tag';

export function useGameOptions(games: readonly GameType[] = GAME_TYPES): Option<GameType>[] {
  const { t } = useTranslation();
  return games.map((game) => ({
    value: game,
    label: t(`common.games.${game}`),
    picture: <Ball game={game} />,
  }));
}

export function GameTags({ games, centred }: { games: GameType[]; centred?: boolean }) {
  const options = useGameOptions(games);
  if (games.length === 0) return null;
  return (
    <Inline wrap gap={6} justify={centred ? 'center' : undefined}>
      {options.map(({ value, ...tag }) => (
        <Tag key={value} {...tag} />
      ))}
    </Inline>
  );
}
