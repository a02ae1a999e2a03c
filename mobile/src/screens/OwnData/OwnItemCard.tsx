import type { ContentKind, OwnItem } from '@cuetown/contract';
import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, Stack, Text, Touchable, useIsLargeText } from '../../components/ui';
import { colors, tint } from '../../theme';
import { dotted, formatAgo, formatDate } from '../../utils/format';
import { OwnItemThumbnail } from './OwnItemThumbnail';

const CHECKBOX_WIDTH = 54;

interface Props {
  kind: ContentKind;
  item: OwnItem;
  selected: boolean;
  onToggle: () => void;
  /** If omitted, a tap anywhere on the card toggles the selection. */
  onOpen?: () => void;
}

export function OwnItemCard({ kind, item, selected, onToggle, onOpen }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const text = item.text || t(`ownData.kinds.${kind}.placeholder`);
  const dateText = dotted(
    formatAgo(item.createdAt),
    item.date && t('ownData.forDate', { date: formatDate(item.date) }),
  );
  const toggleSelection = () => {
    void selectionAsync();
    onToggle();
  };
  const thumbnail = <OwnItemThumbnail kind={kind} item={item} />;
  return (
    <Card style={[styles.card, selected && styles.selected]}>
      <Touchable
        role="checkbox"
        aria-checked={selected}
        label={t('ownData.select', { text })}
        onPress={toggleSelection}
        style={styles.checkbox}
      >
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          tone={selected ? 'accent' : 'muted'}
        />
      </Touchable>
      <Touchable
        label={`${text}, ${dateText}`}
        onPress={onOpen ?? toggleSelection}
        onLongPress={toggleSelection}
        style={styles.body}
      >
        <Stack grow gap={2}>
          <Text
            variant="strong"
            tone={item.text ? 'text' : 'muted'}
            numberOfLines={3}
            reservedWidth={CHECKBOX_WIDTH}
          >
            {text}
          </Text>
          <Text variant="caption" tone="muted">
            {dateText}
          </Text>
          {isLargeText && thumbnail}
        </Stack>
        {!isLargeText && thumbnail}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  selected: { backgroundColor: tint(colors.accent, 0.1), borderColor: tint(colors.accent, 0.6) },
  checkbox: { width: CHECKBOX_WIDTH, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, paddingLeft: 0 },
});
