import type { EventSummary } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { EventCard } from '../../components/cards/EventCard';
import { PagedList } from '../../components/layout';
import type { ActionProps } from '../../components/ui';
import { eventFilters, useMyEvents, useNearbyEvents, type EventFilters } from '../../hooks/useEvents';
import { describeListDay } from '../../utils/eventText';

const BY_DAY = {
  sectionOf: describeListDay,
  renderItem: (event: EventSummary) => <EventCard grouped event={event} />,
};

export function NearbyEvents({ filters, create }: { filters: EventFilters; create: ActionProps }) {
  const { t } = useTranslation();
  const state = filters.gameType || filters.day || filters.date ? 'filtered' : 'nearby';
  const clearFilters = () => eventFilters.set({ ...eventFilters.defaults, radiusKm: filters.radiusKm });
  return (
    <PagedList
      {...BY_DAY}
      list={useNearbyEvents(filters)}
      onWiden={(radiusKm) => eventFilters.set({ radiusKm })}
      empty={{
        icon: 'trophy',
        title: t(`events.empty.${state}.title`),
        text: t(`events.empty.${state}.text`),
        actions: [state === 'filtered' && { label: t('common.clearFilters'), onPress: clearFilters }, create],
      }}
    />
  );
}

export function MyEvents({ which, create }: { which: 'going' | 'hosting'; create: ActionProps }) {
  const { t } = useTranslation();
  const find = { label: t('events.empty.find'), onPress: () => eventFilters.set({ list: 'nearby' }) };
  return (
    <PagedList
      {...BY_DAY}
      list={useMyEvents(which)}
      empty={{
        icon: 'calendar',
        title: t(`events.empty.${which}.title`),
        text: t(`events.empty.${which}.text`),
        actions: [which === 'going' ? find : create],
      }}
    />
  );
}
