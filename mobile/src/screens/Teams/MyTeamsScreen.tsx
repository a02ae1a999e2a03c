import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout';
import { TeamsPane } from './TeamsPane';

export function MyTeamsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('teams.all')}>
      <TeamsPane />
    </Screen>
  );
}
