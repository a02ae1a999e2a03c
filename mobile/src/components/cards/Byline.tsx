import type { BusinessSummary, PlayerSummary } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing, TOUCH_TARGET } from '../../theme';
import { dotted } from '../../utils/format';
import { Avatar, Icon, Inline, Stack, Text, Touchable, useIsLargeText } from '../ui';

const BADGE_SIZE = 15;

interface Props {
  of: PlayerSummary | BusinessSummary;
  note?: string;
  /** Controls at the row's end. */
  children?: ReactNode;
}

/** The face and name of a player, or of a business with its badge. A tap opens their profile. */
export function Byline({ of, note, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isBusiness = 'name' in of;
  const name = isBusiness ? of.name : of.displayName;
  const isLargeText = useIsLargeText();
  const reservedWidth =
    (children ? TOUCH_TARGET + spacing.sm : 0) + (isBusiness ? BADGE_SIZE + spacing.sm : 0);
  return (
    <Inline>
      <Touchable
        label={dotted(name, isBusiness && t('common.business'), note)}
        onPress={() => navigation.navigate(isBusiness ? 'BusinessProfile' : 'PlayerProfile', { id: of.id })}
        style={styles.link}
      >
        {!isLargeText && <Avatar name={name} url={isBusiness ? null : of.thumbnailUrl} />}
        <Stack gap={0} grow>
          <Inline gap={6}>
            <Text variant="strong" numberOfLines={isLargeText ? 3 : 2} reservedWidth={reservedWidth}>
              {name}
            </Text>
            {isBusiness && <Icon name="storefront" size={BADGE_SIZE} tone="business" />}
          </Inline>
          {!!note && (
            <Text variant="small" tone="muted">
              {note}
            </Text>
          )}
        </Stack>
      </Touchable>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
