import type { MyProfile } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen, Scroll } from '../../components/layout';
import { Row, RowGroup, Stack, Text } from '../../components/ui';
import { eventFilters } from '../../hooks/useEvents';
import { useOpenTab } from '../../hooks/useOpenTab';
import { sumCounts, useOwnContentCounts } from '../../hooks/useOwnContent';
import { useMe } from '../../hooks/useProfile';
import type { ScreenProps } from '../../utils/routes';
import { CONTENT_ICONS } from './contentKinds';
import { DeleteAccountRow } from './DeleteAccountRow';

const KIND_GROUPS = [
  { name: 'shared', tone: 'accent', kinds: ['post', 'comment', 'like', 'listing', 'regular'] },
  { name: 'organised', tone: 'business', kinds: ['event', 'venue', 'team', 'business'] },
  { name: 'private', tone: 'info', kinds: ['message', 'practice'] },
] as const;

export function MyContentScreen({ navigation }: ScreenProps<'MyContent'>) {
  const { t } = useTranslation();
  const countsQuery = useOwnContentCounts();
  const { data: me } = useMe();
  return (
    <Screen title={t('ownData.title')}>
      <Loaded query={countsQuery}>
        {(counts) => (
          <Scroll>
            <Stack gap="xs">
              <Text variant="title">{t('ownData.total', { count: sumCounts(counts) })}</Text>
              <Text tone="muted">{t('ownData.intro')}</Text>
            </Stack>
            {KIND_GROUPS.map(({ name, tone, kinds }) => (
              <RowGroup key={name} title={t(`ownData.groups.${name}`)}>
                {kinds.map((kind) => (
                  <Row
                    key={kind}
                    icon={CONTENT_ICONS[kind]}
                    tone={tone}
                    label={t(`ownData.kinds.${kind}.title`)}
                    value={counts[kind].toLocaleString()}
                    onPress={() => navigation.navigate('OwnItems', { kind })}
                  />
                ))}
              </RowGroup>
            ))}
            {me && <ProfileDataLinks me={me} />}
            <RowGroup title={t('ownData.groups.account')}>
              <Row
                icon="download"
                tone="info"
                label={t('ownData.download.title')}
                onPress={() => navigation.navigate('DownloadData')}
              />
              <DeleteAccountRow />
            </RowGroup>
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}

/** Links to the data that is removed on its own screen. */
function ProfileDataLinks({ me }: { me: MyProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const openJoinedEvents = () => {
    eventFilters.set({ list: 'going' });
    openTab('Events');
  };
  return (
    <RowGroup title={t('ownData.groups.profile')}>
      <Row
        writes
        icon="person"
        label={t('ownData.profileDetails')}
        onPress={() => navigation.navigate('EditProfile', { me })}
      />
      <Row
        writes
        icon="flash"
        label={t('players.upForGame')}
        onPress={() => navigation.navigate('UpForGame')}
      />
      <Row icon="ticket" label={t('ownData.joinedEvents')} onPress={openJoinedEvents} />
    </RowGroup>
  );
}
