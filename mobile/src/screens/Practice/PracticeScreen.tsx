import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, Screen } from '../../components/layout';
import { Fab, Segments, type EmptyStateProps } from '../../components/ui';
import { usePracticeSessions, usePracticeWeeks } from '../../hooks/usePractice';
import type { ScreenProps } from '../../utils/routes';
import { describeWeekOf } from '../../utils/weeks';
import { SessionCard } from './SessionCard';
import { ThisWeek } from './ThisWeek';
import { WeekCard } from './WeekCard';

const VIEWS = ['sessions', 'weeks'] as const;

export function PracticeScreen({ navigation }: ScreenProps<'Practice'>) {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('sessions');
  const sessions = usePracticeSessions();
  const weeks = usePracticeWeeks();
  const mostMinutes = Math.max(...weeks.items.map(({ minutes }) => minutes));
  const log = { label: t('practice.log'), writes: true, onPress: () => navigation.navigate('PracticeForm') };
  const empty: EmptyStateProps = {
    icon: 'stopwatch',
    title: t('practice.empty.title'),
    text: t('practice.empty.text'),
    actions: [log],
  };
  const header = (
    <>
      <ThisWeek />
      <Segments
        options={VIEWS.map((value) => ({ value, label: t(`practice.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </>
  );
  // The weeks and the header are totals of the sessions, so reloading either list also reloads the other.
  return (
    <Screen title={t('practice.title')}>
      {view === 'sessions' ? (
        <PagedList
          keepsScrollOffset
          list={sessions}
          onReload={weeks.reload}
          header={header}
          renderItem={(session) => <SessionCard session={session} />}
          sectionOf={({ date }) => describeWeekOf(date)}
          empty={empty}
        />
      ) : (
        <PagedList
          keepsScrollOffset
          list={weeks}
          onReload={sessions.reload}
          header={header}
          renderItem={(week) => <WeekCard week={week} mostMinutes={mostMinutes} />}
          empty={empty}
        />
      )}
      <Fab {...log} />
    </Screen>
  );
}
