import type { ReportReason } from '@cuetown/contract';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame, type FieldProps } from '../../components/form/FieldFrame';
import { ChoiceCard, IconTile, Stack, Text, type IconName } from '../../components/ui';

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
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame label={label} fieldRef={ref}>
      {/* The list can be taller than the screen, so the error is above it. */}
      {fieldState.error && (
        <Text role="alert" variant="small" tone="danger">
          {fieldState.error.message}
        </Text>
      )}
      <Stack role="radiogroup" aria-label={label}>
        {reasons.map((reason) => (
          <ChoiceCard
            key={reason}
            role="radio"
            label={t(`reports.reasons.${reason}.label`)}
            note={t(`reports.reasons.${reason}.note`)}
            picture={<IconTile name={ICONS[reason]} tone={value === reason ? 'accent' : 'muted'} />}
            selected={value === reason}
            onPress={() => onChange(reason)}
          />
        ))}
      </Stack>
    </FieldFrame>
  );
}
