import { countCharacters } from '@cuetown/contract';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { colors, radius, spacing } from '../../theme';
import { IconButton } from '../ui';
import { FieldFrame, type FieldProps } from './FieldFrame';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keypad and autofill that each kind of text needs. */
const KINDS = {
  line: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  prose: { multiline: true },
  whole: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  code: { ...verbatim, inputMode: 'numeric', autoComplete: 'one-time-code' },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

interface Props<Values extends FieldValues>
  extends FieldProps<Values>, Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'onSubmitEditing'> {
  kind?: keyof typeof KINDS;
  /** Shows a count as the text nears this length. Longer text is refused on saving, and never cut. */
  limit?: number;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  kind = 'line',
  limit,
  ...input
}: Props<Values>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  const isSecret = kind === 'password' || kind === 'newPassword';
  const length = countCharacters(value);
  const count = limit && length > limit * 0.8 ? `${length} / ${limit}` : undefined;
  return (
    <FieldFrame label={label} hint={count ?? hint} fault={fieldState.error?.message}>
      <View style={styles.frame}>
        <TextInput
          {...KINDS[kind]}
          {...input}
          ref={ref}
          mode="outlined"
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          error={fieldState.invalid}
          secureTextEntry={isSecret && !isRevealed}
          outlineColor={colors.glassBorder}
          outlineStyle={styles.outline}
          style={[styles.input, kind !== 'prose' && styles.line]}
          contentStyle={[kind === 'prose' && styles.prose, isSecret && styles.secret]}
        />
        {isSecret && (
          <IconButton
            plain
            tone="muted"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.conceal' : 'common.reveal')}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.reveal}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { backgroundColor: colors.surface },
  line: { height: 52 },
  outline: { borderRadius: radius.button },
  prose: { minHeight: 112, paddingTop: 14, paddingBottom: 14 },
  secret: { paddingRight: spacing.xxl },
  reveal: { position: 'absolute', right: spacing.xs },
});
