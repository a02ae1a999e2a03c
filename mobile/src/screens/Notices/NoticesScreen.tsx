import { NOTICE_GROUP_OF, type Notice } from '@cuetown/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, Screen } from '../../components/layout';
import { Avatar, CardButton, IconTile, Inline, Stack, Tag, Text } from '../../components/ui';
import { useFindPlayers } from '../../hooks/useFindPlayers';
import { markNoticesRead, useNotices } from '../../hooks/useNotices';
import { dotted, formatAgo } from '../../utils/format';
import { describeNotice } from '../../utils/noticeText';
import type { ScreenProps } from '../../utils/routes';

const SUBJECTS = {
  connections: { screen: 'PlayerProfile', icon: 'person-add' },
  comments: { screen: 'PostDetail', icon: 'chatbubble' },
  events: { screen: 'EventDetail', icon: 'trophy' },
  teams: { screen: 'TeamDetail', icon: 'people' },
} as const;

export function NoticesScreen({ navigation }: ScreenProps<'Notices'>) {
  const { t } = useTranslation();
  const notices = useNotices();
  const newestUnread = notices.items.find(({ read }) => !read)?.id;
  useEffect(() => {
    if (newestUnread) markNoticesRead();
  }, [newestUnread]);

  function renderNotice(notice: Notice) {
    const { screen, icon } = SUBJECTS[NOTICE_GROUP_OF[notice.kind]];
    const [text, when] = [describeNotice(notice), formatAgo(notice.createdAt)];
    return (
      <CardButton
        label={dotted(text, when, !notice.read && t('notices.unread'))}
        onPress={() => navigation.navigate(screen, { id: notice.subjectId })}
      >
        <Inline gap={12}>
          {notice.actor ? (
            <Avatar name={notice.actor.displayName} url={notice.actor.thumbnailUrl} />
          ) : (
            <IconTile name={icon} size={44} />
          )}
          <Stack grow gap={2}>
            <Text variant="smallStrong">{text}</Text>
            <Inline wrap>
              <Text variant="small" tone="muted">
                {when}
              </Text>
              {!notice.read && <Tag label={t('notices.unread')} tone="accent" />}
            </Inline>
          </Stack>
        </Inline>
      </CardButton>
    );
  }

  return (
    <Screen title={t('notices.title')}>
      <PagedList
        list={notices}
        renderItem={renderNotice}
        empty={{
          icon: 'notifications',
          title: t('notices.emptyTitle'),
          text: t('notices.emptyText'),
          actions: [useFindPlayers()],
        }}
      />
    </Screen>
  );
}
