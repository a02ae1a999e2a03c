import { CONNECTION_LISTS, type Connection } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { Byline } from '../../components/cards/Byline';
import { PagedList, Screen, Toolbar } from '../../components/layout';
import { ButtonRow, Card, Segments } from '../../components/ui';
import { useConnections } from '../../hooks/useConnections';
import { useFindPlayers } from '../../hooks/useFindPlayers';
import { formatAgo } from '../../utils/format';
import type { ScreenProps } from '../../utils/routes';
import { ConnectionButtons } from './ConnectionButtons';

export function ConnectionsScreen({ navigation, route }: ScreenProps<'Connections'>) {
  const { t } = useTranslation();
  const { list } = route.params;
  const renderConnection = ({ player, status, createdAt }: Connection) => (
    <Card>
      <Byline of={player} note={status === 'pending' ? formatAgo(createdAt) : undefined} />
      {status === 'pending' && (
        <ButtonRow>
          <ConnectionButtons key={player.id} player={player} state={list} />
        </ButtonRow>
      )}
    </Card>
  );
  return (
    <Screen title={t('players.connections.title')}>
      <Toolbar>
        <Segments
          options={CONNECTION_LISTS.map((value) => ({
            value,
            label: t(`players.connections.lists.${value}`),
          }))}
          value={list}
          onChange={(chosen) => navigation.setParams({ list: chosen })}
        />
      </Toolbar>
      <PagedList
        list={useConnections(list)}
        renderItem={renderConnection}
        empty={{
          icon: 'person-add',
          title: t(`players.connections.empty.${list}.title`),
          text: t(`players.connections.empty.${list}.text`),
          actions: [useFindPlayers()],
        }}
      />
    </Screen>
  );
}
