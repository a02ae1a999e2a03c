import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PostCard } from '../../components/cards/PostCard';
import { PagedList, TabScreen } from '../../components/layout';
import { Button, Fab, Note, SectionLabel } from '../../components/ui';
import { refresh } from '../../hooks/cache';
import { useDraftStatus } from '../../hooks/useDraft';
import { useFeed } from '../../hooks/usePosts';
import { Tonight } from './Tonight';

export function FeedScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const feed = useFeed();
  const draft = useDraftStatus();
  const compose = () => navigation.navigate('Composer');
  return (
    <TabScreen title={t('common.tabs.Feed')}>
      <PagedList
        list={{ ...feed, reload: () => Promise.all([feed.reload(), refresh(['tonight'])]) }}
        renderItem={(post) => <PostCard post={post} />}
        header={
          <>
            <Tonight />
            {draft && (
              <Note icon={draft === 'sending' ? 'cloud-upload' : 'create'} text={t(`posts.draft.${draft}`)}>
                {draft === 'waiting' && (
                  <Button small variant="glass" label={t('posts.draft.resume')} onPress={compose} />
                )}
              </Note>
            )}
            <SectionLabel>{t('posts.latest')}</SectionLabel>
          </>
        }
        empty={{
          icon: 'newspaper',
          title: t('posts.empty.title'),
          text: t('posts.empty.text'),
          actions: [{ label: t('posts.empty.action'), writes: true, onPress: compose }],
        }}
      />
      <Fab icon="create" label={t('posts.write')} onPress={compose} />
    </TabScreen>
  );
}
