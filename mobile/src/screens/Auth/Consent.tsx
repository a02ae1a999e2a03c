import type { LegalDocumentName } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Inline, PinnedFontScale, Text, Touchable } from '../../components/ui';
import { spacing, TOUCH_TARGET } from '../../theme';

export function Consent() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linkTo = (name: LegalDocumentName) => (
    <Touchable
      role="link"
      label={t(`auth.legal.${name}`)}
      onPress={() => navigation.navigate('Legal', { name })}
      style={styles.link}
    >
      <Text variant="captionStrong" tone="accent" centred>
        {t(`auth.legal.${name}`)}
      </Text>
    </Touchable>
  );
  return (
    <View>
      <PinnedFontScale>
        <Text variant="caption" tone="muted" centred>
          {t('auth.consent')}
        </Text>
        <Inline wrap justify="center" gap={0} style={styles.links}>
          {linkTo('terms')}
          <Text variant="caption" tone="muted">
            {t('auth.and')}
          </Text>
          {linkTo('privacy')}
        </Inline>
      </PinnedFontScale>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { marginVertical: -12 },
  link: { minWidth: TOUCH_TARGET, paddingHorizontal: spacing.xs, paddingVertical: 14 },
});
