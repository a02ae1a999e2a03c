import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { StatusBanner } from '../../components/layout';
import { Ball, Button, Card, IconTile, Inline, PinnedFontScale, Stack, Text } from '../../components/ui';
import { colors, spacing } from '../../theme';
import type { ScreenProps } from '../../utils/routes';
import { Consent } from './Consent';

const PROMISES = ['people', 'map', 'trophy'] as const;

/** Below this window height, the logo and the gaps shrink so that the screen fits without scrolling. */
const COMPACT_HEIGHT = 680;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  const logoSize = isCompact ? 64 : 108;
  return (
    <SafeAreaView style={styles.ground}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <RadialGradient id="lamp" cx={50} cy={20} r={48} gradientUnits="userSpaceOnUse">
              <Stop offset={0} stopColor={colors.accentDeep} stopOpacity={0.45} />
              <Stop offset={1} stopColor={colors.accentDeep} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width={100} height={100} fill="url(#lamp)" />
        </Svg>
      </View>
      <StatusBanner />
      <ScrollView tabIndex={0} contentContainerStyle={[styles.content, isCompact && styles.compact]}>
        <Stack gap={isCompact ? 0 : 'md'}>
          <Inline gap="xs" justify="center" align="flex-end">
            <Ball game="snooker" size={logoSize * 0.6} />
            <Ball game="eightBall" size={logoSize} />
            <Ball game="nineBall" size={logoSize * 0.6} />
          </Inline>
          <Text variant="heading" centred>
            {t('common.appName')}
          </Text>
        </Stack>
        <Text role="heading" variant="title" centred>
          {t('auth.headline')}
          {'\n'}
          <Text variant="title" tone="accent">
            {t('auth.headlineEnd')}
          </Text>
        </Text>
        <Card style={[styles.promises, isCompact && styles.compact]}>
          {PROMISES.map((icon) => (
            <Inline key={icon} gap={12}>
              <IconTile name={icon} />
              <Text>{t(`auth.promises.${icon}`)}</Text>
            </Inline>
          ))}
        </Card>
      </ScrollView>
      <Stack gap={14} style={styles.footer}>
        <PinnedFontScale>
          <Button
            label={t('auth.signUp')}
            onPress={() => navigation.navigate('Password', { mode: 'signUp' })}
          />
          <Button
            variant="outline"
            label={t('auth.signIn')}
            onPress={() => navigation.navigate('Password', { mode: 'signIn' })}
          />
          <Consent />
        </PinnedFontScale>
      </Stack>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: 12 },
  promises: { gap: 14 },
  compact: { gap: spacing.sm },
});
