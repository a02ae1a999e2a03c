import { NOTICE_GROUP_OF, type Notice } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { CardBody } from '../../components/cards/CardLayout';
import { PagedList, Screen } from '../../components/layout';
import { Avatar, CardButton, IconTile, Inline, Stack, Tag, Text } from '../../components/ui';
import { useFindPlayers } from '../../hooks/useFindPlayers';
import { markNoticesRead, useNotices } from '../../hooks/useNotices';
import { dotted, formatAgo } from '../../utils/format';
import { describeNotice } from '../../utils/noticeText';

const SUBJECTS = {
  connections: { screen: 'PlayerProfile', icon: 'person-add' },
  comments: { screen: 'PostDetail', icon: 'chatbubble' },
  events: { screen: 'EventDetail', icon: 'trophy' },
  teams: { screen: 'TeamDetail', icon: 'people' },
} as const;

function NoticeCard({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { actor, read: isRead } = notice;
  const { screen, icon } = SUBJECTS[NOTICE_GROUP_OF[notice.kind]];
  const text = describeNotice(notice);
  const age = formatAgo(notice.createdAt);
  const picture = actor ? (
    <Avatar name={actor.displayName} url={actor.thumbnailUrl} />
  ) : (
    <IconTile name={icon} size={44} />
  );
  return (
    <CardButton
      label={dotted(text, age, !isRead && t('notices.unread'))}
      onPress={() => navigation.navigate(screen, { id: notice.subjectId })}
    >
      <CardBody picture={picture}>
        <Stack gap={2}>
          <Text variant="smallStrong">{text}</Text>
          <Inline wrap>
            <Text variant="small" tone="muted">
              {age}
            </Text>
            {!isRead && <Tag label={t('notices.unread')} tone="accent" />}
          </Inline>
        </Stack>
      </CardBody>
    </CardButton>
  );
}

export function NoticesScreen() {
  const { t } = useTranslation();
  const notices = useNotices();
  const newestUnread = notices.items.find(({ read }) => !read)?.id;
  useEffect(() => {
    if (newestUnread) markNoticesRead();
  }, [newestUnread]);

  return (
    <Screen title={t('notices.title')}>
      <PagedList
        list={notices}
        renderItem={(notice) => <NoticeCard notice={notice} />}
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
