import type { PlayerProfile } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, GameTags, Stack, Text, Touchable } from '../../components/ui';
import { spacing } from '../../theme';

interface Props {
  player: Pick<PlayerProfile, 'displayName' | 'photoUrl' | 'thumbnailUrl' | 'gameTypes' | 'bio'>;
  summary: string;
}

export function ProfileHeader({
  player: { displayName, photoUrl, thumbnailUrl, gameTypes, bio },
  summary,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const avatar = <Avatar ringed name={displayName} url={thumbnailUrl} size={92} />;
  return (
    <Stack>
      <Stack align="center" style={styles.avatar}>
        {photoUrl ? (
          <Touchable
            label={t('profile.openPhoto')}
            onPress={() => navigation.navigate('PhotoViewer', { urls: [photoUrl] })}
          >
            {avatar}
          </Touchable>
        ) : (
          avatar
        )}
      </Stack>
      <Text role="heading" variant="heading" centred>
        {displayName}
      </Text>
      <Text variant="small" tone="muted" centred>
        {summary}
      </Text>
      <GameTags games={gameTypes} centred />
      {!!bio && <Text centred>{bio}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({ avatar: { paddingVertical: spacing.xs } });
