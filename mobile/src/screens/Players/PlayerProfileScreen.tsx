import { useTranslation } from 'react-i18next';
import { PostCard } from '../../components/cards/PostCard';
import { Loaded, PagedList, Screen } from '../../components/layout';
import { IconButton, SectionLabel } from '../../components/ui';
import { shareLink } from '../../hooks/shareLink';
import { usePlayer } from '../../hooks/usePlayers';
import { usePostsOf } from '../../hooks/usePosts';
import { useMyId } from '../../hooks/useSession';
import type { ScreenProps } from '../../utils/routes';
import { PlayerIntro } from './PlayerIntro';

export function PlayerProfileScreen({ route }: ScreenProps<'PlayerProfile'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const isMe = id === useMyId();
  const query = usePlayer(id);
  const posts = usePostsOf({ authorId: id });
  const name = query.data?.displayName;
  return (
    <Screen
      title={t(isMe ? 'players.asOthers.title' : 'players.title')}
      action={
        !!name && (
          <IconButton
            icon="share-outline"
            label={t('common.share')}
            onPress={() => shareLink('player', id, name)}
          />
        )
      }
    >
      <Loaded query={query}>
        {(player) => (
          <PagedList
            list={posts}
            onReload={query.refetch}
            header={
              <>
                <PlayerIntro player={player} isMe={isMe} />
                <SectionLabel>{t('profile.posts')}</SectionLabel>
              </>
            }
            renderItem={(post) => <PostCard post={post} />}
            empty={{
              icon: 'images',
              title: t('profile.noPosts.title'),
              text: t('profile.noPosts.text', { name: player.displayName }),
            }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
