import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TeamCard } from '../../components/cards/TeamCard';
import { PagedList, Toolbar } from '../../components/layout';
import { Fab, SearchBox } from '../../components/ui';
import { useMyTeams, useTeamSearch } from '../../hooks/useTeams';
import { spacing } from '../../theme';

/** My teams, until a name is typed. */
export function TeamsPane() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [name, setName] = useState('');
  const mine = useMyTeams();
  const found = useTeamSearch(name);
  const create = { label: t('teams.create'), writes: true, onPress: () => navigation.navigate('TeamForm') };
  return (
    <>
      <Toolbar>
        <View style={styles.search}>
          <SearchBox label={t('teams.search')} onSearch={setName} />
        </View>
      </Toolbar>
      <PagedList
        list={name ? found : mine}
        renderItem={(team) => <TeamCard team={team} />}
        sectionOf={() => t(name ? 'teams.found' : 'teams.mine')}
        empty={{
          icon: 'people',
          title: t(name ? 'teams.empty.searchTitle' : 'teams.empty.title'),
          text: t(name ? 'teams.empty.searchText' : 'teams.empty.text'),
          actions: [create],
        }}
      />
      <Fab {...create} />
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingVertical: spacing.xs } });
