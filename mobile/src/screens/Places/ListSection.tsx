import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotLoaded } from '../../components/layout';
import { Button, SectionLabel, Skeleton, Stack, Text } from '../../components/ui';
import type { List } from '../../hooks/useList';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

const SHOWN_AT_FIRST = 3;
const SHOWN_NEXT = 10;

interface Props<Item> {
  title: string;
  list: List<Item>;
  renderItem: (item: Item) => ReactNode;
  /** Without this, the section shows only when it has items. */
  emptyText?: string;
  /** The control that adds to the list. */
  children?: ReactNode;
}

/** The start of a list, for a screen that holds several. */
export function ListSection<Item extends { id: string }>({
  title,
  list: { items, query, loadNextPage },
  renderItem,
  emptyText,
  children,
}: Props<Item>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  useRefetchOnFocus(query);
  const needsNextPage = query.hasNextPage && items.length < shown + SHOWN_NEXT;
  const showMore = () => {
    setShown(shown + SHOWN_NEXT);
    if (needsNextPage) void loadNextPage();
  };
  if (items.length === 0 && !emptyText) return null;
  return (
    <Stack>
      <SectionLabel>{title}</SectionLabel>
      {items.slice(0, shown).map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {query.isLoading && <Skeleton rows={1} />}
      {!query.data && !query.isLoading && <NotLoaded query={query} />}
      {!!query.data && items.length === 0 && (
        <Text variant="small" tone="muted">
          {emptyText}
        </Text>
      )}
      {(items.length > shown || query.hasNextPage) && (
        <Button
          small
          variant="ghost"
          label={t('venues.detail.showMore')}
          busy={needsNextPage && query.isFetching}
          onPress={showMore}
        />
      )}
      {children}
    </Stack>
  );
}
