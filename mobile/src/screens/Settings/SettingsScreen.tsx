import type { MyProfile } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ContactRow } from '../../components/cards/ContactRow';
import { NotLoaded, Screen, Scroll } from '../../components/layout';
import { Row, RowGroup } from '../../components/ui';
import { signOut, useLegalDocument } from '../../hooks/useAuth';
import { useMe } from '../../hooks/useProfile';
import type { ScreenProps } from '../../utils/routes';
import { DeleteAccountRow } from '../OwnData/DeleteAccountRow';
import { DiscoverableRow } from '../Profile/DiscoverableRow';
import { HomeAreaRow } from '../Profile/HomeAreaRow';
import { NotificationToggles } from './NotificationToggles';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const meQuery = useMe();
  const { data: terms } = useLegalDocument('terms');
  return (
    <Screen title={t('account.settings')}>
      <Scroll>
        {meQuery.data ? <ProfileSettings me={meQuery.data} /> : <NotLoaded query={meQuery} />}
        <RowGroup title={t('account.groups.about')}>
          <Row
            icon="document-text"
            tone="info"
            label={t('auth.legal.terms')}
            onPress={() => navigation.navigate('Legal', { name: 'terms' })}
          />
          <Row
            icon="shield-checkmark"
            tone="info"
            label={t('auth.legal.privacy')}
            onPress={() => navigation.navigate('Legal', { name: 'privacy' })}
          />
          {terms && <ContactRow address={terms.contactEmail} />}
        </RowGroup>
        <RowGroup>
          <Row icon="log-out" tone="warning" label={t('auth.signOut.action')} onPress={signOut} />
          <DeleteAccountRow />
        </RowGroup>
      </Scroll>
    </Screen>
  );
}

/** The rows that need `me`. Sign-out and account deletion stay available if it fails to load. */
function ProfileSettings({ me }: { me: MyProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <RowGroup title={t('account.groups.account')}>
        <Row
          writes
          icon="mail"
          label={t('account.email.change')}
          note={me.email}
          onPress={() => navigation.navigate('ChangeEmail', { me })}
        />
        <Row
          writes
          icon="key"
          label={t(me.hasPassword ? 'account.password.change' : 'account.password.set')}
          onPress={() => navigation.navigate('ChangePassword', { me })}
        />
        <Row
          icon="phone-portrait"
          label={t('account.devices.title')}
          onPress={() => navigation.navigate('Devices')}
        />
      </RowGroup>
      <RowGroup title={t('account.groups.privacy')}>
        <DiscoverableRow me={me} />
        <HomeAreaRow me={me} />
        <Row
          icon="ban"
          tone="info"
          label={t('players.blocked.title')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </RowGroup>
      <NotificationToggles me={me} />
    </>
  );
}
