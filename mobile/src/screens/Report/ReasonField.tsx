import type { ReportReason } from '@cuetown/contract';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldFrame, type FieldProps } from '../../components/form/FieldFrame';
import { Icon, IconTile, RowGroup, Stack, Text, Touchable, type IconName } from '../../components/ui';

const ICONS: Record<ReportReason, IconName> = {
  wrongDetails: 'create',
  closedDown: 'lock-closed',
  spam: 'megaphone',
  abuse: 'hand-left',
  scam: 'warning',
  other: 'ellipsis-horizontal',
};

export function ReasonField<Values extends FieldValues>({
  control,
  name,
  label,
  reasons,
}: FieldProps<Values> & { reasons: readonly ReportReason[] }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} fault={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label}>
        <RowGroup>
          {reasons.map((reason) => {
            const isChosen = field.value === reason;
            const tone = isChosen ? 'accent' : 'muted';
            return (
              <Touchable
                key={reason}
                role="radio"
                aria-checked={isChosen}
                label={t(`reports.reasons.${reason}.label`)}
                accessibilityHint={t(`reports.reasons.${reason}.note`)}
                onPress={() => field.onChange(reason)}
                style={styles.reason}
              >
                <IconTile name={ICONS[reason]} tone={tone} />
                <Stack gap={0} grow>
                  <Text variant="strong">{t(`reports.reasons.${reason}.label`)}</Text>
                  <Text variant="small" tone="muted">
                    {t(`reports.reasons.${reason}.note`)}
                  </Text>
                </Stack>
                <Icon name={isChosen ? 'checkmark-circle' : 'ellipse-outline'} size={24} tone={tone} />
              </Touchable>
            );
          })}
        </RowGroup>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 10 },
});
