import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge, Icon, Text, Touchable } from '../components/ui';
import { useUnreadChats } from '../hooks/useChats';
import { colors, glass, radius, spacing, tint } from '../theme';

const ICONS = {
  Feed: 'home',
  Map: 'map',
  Events: 'trophy',
  Market: 'pricetags',
  Chats: 'chatbubbles',
} as const;

export type TabName = keyof typeof ICONS;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const unreadChats = useUnreadChats();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isActive = index === state.index;
        const label = t(`common.tabs.${name}`);
        const count = name === 'Chats' ? unreadChats : 0;
        const tone = isActive ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            label={count ? t('common.withUnread', { label, count }) : label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              <Icon name={isActive ? ICONS[name] : `${ICONS[name]}-outline`} size={22} tone={tone} />
              <CountBadge count={count} style={styles.badge} />
            </View>
            <Text variant={isActive ? 'captionStrong' : 'caption'} tone={tone} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...glass,
    flexDirection: 'row',
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  pill: { width: 54, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15 },
  activePill: { backgroundColor: tint(colors.accent, 0.16) },
  badge: { position: 'absolute', top: -6, right: -3 },
});
