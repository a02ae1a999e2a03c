import { Picker } from '@react-native-picker/picker';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, glass, radius, typeScale } from '../../theme';
import type { Option } from '../ui';
import { FieldFrame, type FieldProps } from './FieldFrame';

/** One of a few values, in the platform's own picker. It holds '' until one is chosen. */
export function SelectField<Values extends FieldValues>({
  control,
  name,
  options,
  ...frame
}: FieldProps<Values> & { options: Option<string>[] }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const choices = field.value ? options : [{ value: '', label: t('common.choose') }, ...options];
  return (
    <FieldFrame fieldRef={field.ref} {...frame} fault={fieldState.error?.message}>
      <View style={[styles.box, fieldState.invalid && styles.invalid]}>
        <Picker<string>
          accessibilityLabel={frame.label}
          selectedValue={field.value}
          onValueChange={(value) => field.onChange(value)}
          dropdownIconColor={colors.muted}
          style={[styles.text, styles.picker]}
          itemStyle={[styles.text, styles.wheel]}
        >
          {choices.map(({ value, label }) => (
            <Picker.Item key={value} value={value} label={label} />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    ...glass,
    paddingHorizontal: 10,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  invalid: { borderColor: colors.danger },
  text: { color: colors.text, fontFamily: fonts.regular, fontSize: typeScale.md },
  picker: { minHeight: 50, borderWidth: 0, backgroundColor: colors.surface },
  wheel: { height: 120 },
});
