import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventCard } from '../../components/cards/EventCard';
import { PostCard } from '../../components/cards/PostCard';
import { PagedList } from '../../components/layout';
import { Segments, type EmptyStateProps } from '../../components/ui';
import { useEventsOf } from '../../hooks/useEvents';
import { usePostsOf } from '../../hooks/usePosts';

const LISTS = ['updates', 'events'] as const;

interface Props {
  businessId: string;
  isMine: boolean;
  /** What scrolls above the lists. */
  children: ReactNode;
  /** Refetches the data shown in `children` when a list is refreshed. */
  onReload: () => Promise<unknown>;
}

/** A business's updates or its upcoming events. */
export function BusinessNews({ businessId, isMine, children, onReload }: Props) {
  const { t } = useTranslation();
  const [shown, setShown] = useState<(typeof LISTS)[number]>('updates');
  const updates = usePostsOf({ businessId });
  const events = useEventsOf({ businessId });
  const header = (
    <>
      {children}
      <Segments
        options={LISTS.map((value) => ({ value, label: t(`businesses.${value}.tab`) }))}
        value={shown}
        onChange={setShown}
      />
    </>
  );
  const empty: EmptyStateProps = {
    icon: shown === 'updates' ? 'megaphone' : 'trophy',
    tone: 'business',
    title: t(`businesses.${shown}.emptyTitle`),
    text: t(`businesses.${shown}.${isMine ? 'emptyOwnText' : 'emptyText'}`),
  };
  return shown === 'updates' ? (
    <PagedList
      keepsScrollOffset
      list={updates}
      onReload={onReload}
      header={header}
      empty={empty}
      renderItem={(post) => <PostCard post={post} />}
    />
  ) : (
    <PagedList
      keepsScrollOffset
      list={events}
      onReload={onReload}
      header={header}
      empty={empty}
      renderItem={(event) => <EventCard hideBusiness event={event} />}
    />
  );
}
