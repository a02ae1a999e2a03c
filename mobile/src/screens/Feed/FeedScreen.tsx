import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PostCard } from '../../components/cards/PostCard';
import { DraftNote } from '../../components/form/DraftNote';
import { PagedList, TabScreen } from '../../components/layout';
import { Fab, SectionLabel } from '../../components/ui';
import { refresh } from '../../hooks/cache';
import { useDraftStatus } from '../../hooks/useDraft';
import { useFeed } from '../../hooks/usePosts';
import { POST_DRAFT_NAME } from '../../store/draftStore';
import { Tonight } from './Tonight';

export function FeedScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const feed = useFeed();
  const draftStatus = useDraftStatus(POST_DRAFT_NAME);
  const compose = () => navigation.navigate('Composer');
  return (
    <TabScreen title={t('common.tabs.Feed')}>
      <PagedList
        list={feed}
        onReload={() => refresh(['tonight'])}
        renderItem={(post) => <PostCard post={post} />}
        header={
          <>
            <Tonight />
            {draftStatus && <DraftNote status={draftStatus} onResume={compose} />}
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
