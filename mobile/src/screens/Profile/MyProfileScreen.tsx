import { useTranslation } from 'react-i18next';
import { Loaded, Screen, Scroll } from '../../components/layout';
import { Button, ButtonRow, IconButton, Note } from '../../components/ui';
import { useConnectionCounts } from '../../hooks/useConnections';
import { useMe } from '../../hooks/useProfile';
import { dotted } from '../../utils/format';
import type { ScreenProps } from '../../utils/routes';
import { ProfileHeader } from './ProfileHeader';
import { ProfileRows } from './ProfileRows';

export function MyProfileScreen({ navigation }: ScreenProps<'MyProfile'>) {
  const { t } = useTranslation();
  const { data: counts } = useConnectionCounts();
  const connections = counts && t('players.connections.count', { count: counts.connected });
  return (
    <Screen
      title={t('profile.title')}
      action={
        <IconButton
          icon="settings-outline"
          label={t('account.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <Loaded query={useMe()}>
        {(me) => (
          <Scroll>
            <ProfileHeader
              player={me}
              summary={dotted(t(`common.skills.${me.skill}`), me.homeLabel, connections)}
            />
            <ButtonRow>
              <Button
                small
                grow
                writes
                label={t('profile.edit')}
                onPress={() => navigation.navigate('EditProfile', { me })}
              />
              <Button
                small
                grow
                variant="outline"
                label={t('profile.viewAsOthers')}
                onPress={() => navigation.navigate('PlayerProfile', { id: me.id })}
              />
            </ButtonRow>
            {me.readOnly && <Note tone="warning" icon="lock-closed" text={t('profile.suspended')} />}
            {!me.emailProven && (
              <Note tone="warning" icon="mail-unread" text={t('profile.unproven.text', { email: me.email })}>
                <ButtonRow>
                  <Button
                    small
                    grow
                    writes
                    variant="glass"
                    label={t('profile.unproven.enterCode')}
                    onPress={() =>
                      navigation.navigate('EmailCode', { email: me.email, resetPassword: false })
                    }
                  />
                  <Button
                    small
                    grow
                    writes
                    variant="glass"
                    label={t('profile.unproven.correct')}
                    onPress={() => navigation.navigate('ChangeEmail', { me })}
                  />
                </ButtonRow>
              </Note>
            )}
            <ProfileRows me={me} />
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
