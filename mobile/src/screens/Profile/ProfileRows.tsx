import type { MyProfile } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../components/ui';
import { useConnectionCounts } from '../../hooks/useConnections';
import { useOwnContentTotal } from '../../hooks/useOwnContent';
import { useThisWeekMinutes } from '../../hooks/usePractice';
import { useMyTeams } from '../../hooks/useTeams';
import { describeUntil, getActiveOffer } from '../../utils/playerText';
import { DiscoverableRow } from './DiscoverableRow';

export function ProfileRows({ me }: { me: MyProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: connections } = useConnectionCounts();
  const teams = useMyTeams();
  const teamCount = teams.items.filter(({ myStatus }) => myStatus === 'active').length;
  const practiceMinutes = useThisWeekMinutes();
  const contentCount = useOwnContentTotal();
  const offer = getActiveOffer(me);
  return (
    <>
      <RowGroup title={t('profile.play')}>
        <Row
          writes
          icon="flash"
          label={t('players.upForGame')}
          value={offer ? describeUntil(offer) : t('common.off')}
          onPress={() => navigation.navigate('UpForGame')}
        />
        <Row
          icon="person-add"
          label={t('players.connections.title')}
          value={
            connections?.received
              ? t('players.connections.requests', { count: connections.received })
              : connections?.connected.toString()
          }
          onPress={() =>
            navigation.navigate('Connections', { list: connections?.received ? 'received' : 'connected' })
          }
        />
        <Row
          icon="people"
          label={t('profile.teams')}
          value={teamCount ? String(teamCount) : undefined}
          onPress={() => navigation.navigate('MyTeams')}
        />
        <Row
          icon="stopwatch"
          label={t('profile.practice')}
          value={practiceMinutes ? t('profile.practiceWeek', { count: practiceMinutes }) : undefined}
          onPress={() => navigation.navigate('Practice')}
        />
        <Row
          icon="storefront"
          tone="business"
          label={t('profile.business')}
          onPress={() => navigation.navigate('MyBusiness')}
        />
      </RowGroup>
      <RowGroup title={t('profile.yourData')}>
        <Row
          icon="albums"
          tone="info"
          label={t('ownData.title')}
          value={contentCount ? t('ownData.total', { count: contentCount }) : undefined}
          onPress={() => navigation.navigate('MyContent')}
        />
        <DiscoverableRow me={me} />
        <Row
          icon="download"
          tone="info"
          label={t('ownData.download.title')}
          onPress={() => navigation.navigate('DownloadData')}
        />
      </RowGroup>
    </>
  );
}
