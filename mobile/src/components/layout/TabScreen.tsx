import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnreadNotices } from '../../hooks/useNotices';
import { useBrowsedPlace } from '../../hooks/useOrigin';
import { useMe } from '../../hooks/useProfile';
import { spacing, TOUCH_TARGET } from '../../theme';
import { Avatar, Icon, IconButton, Inline, PinnedFontScale, Text, Touchable } from '../ui';
import { Backdrop } from './Backdrop';
import { StatusBanner } from './StatusBanner';

/** One of the five tabs, under its title, the place being browsed, the bell and the avatar. */
export function TabScreen({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const place = useBrowsedPlace();
  const { data: me } = useMe();
  return (
    <Backdrop>
      <PinnedFontScale>
        <Inline gap={10} style={styles.header}>
          <View style={styles.fill}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Touchable
              label={t('location.browsing', { place: place.label })}
              onPress={() => navigation.navigate('ChoosePlace')}
              style={styles.place}
            >
              <Icon name="location" size={14} tone="accent" />
              <Text variant="small" tone="muted" numberOfLines={1}>
                {place.label}
              </Text>
              <Icon name="chevron-down" size={14} tone="muted" />
            </Touchable>
          </View>
          <IconButton
            icon="notifications-outline"
            label={t('notices.title')}
            unread={useUnreadNotices()}
            onPress={() => navigation.navigate('Notices')}
          />
          <Touchable label={t('profile.title')} onPress={() => navigation.navigate('MyProfile')}>
            <Avatar name={me?.displayName ?? ''} url={me?.thumbnailUrl} />
          </Touchable>
        </Inline>
        <StatusBanner />
      </PinnedFontScale>
      <View style={styles.fill}>{children}</View>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: spacing.md, paddingTop: spacing.md, paddingBottom: 14 },
  place: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    marginVertical: -12,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
  },
});
