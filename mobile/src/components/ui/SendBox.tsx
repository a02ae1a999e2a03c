import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useCanWrite } from '../../hooks/useSession';
import { colors, glass, radius, textStyles, TOUCH_TARGET } from '../../theme';
import { useMaxFontScale } from './fontScale';
import { IconButton } from './IconButton';
import { Inline } from './Stack';
import { Text } from './Text';
import type { ActionProps } from './Touchable';

interface Props {
  /** The input's accessible name and placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  errorMessage?: string;
  sendAction: ActionProps & { busy?: boolean };
  /** An `IconButton` before the input. */
  leadingButton?: ReactNode;
  ref?: Ref<TextInput>;
}

/** An input that grows with its text, beside a send button. */
export function SendBox({ label, errorMessage, sendAction, leadingButton, ...inputProps }: Props) {
  const canWrite = useCanWrite();
  const maxFontScale = useMaxFontScale();
  return (
    <>
      {!!errorMessage && (
        <Text role="alert" variant="small" tone="danger">
          {errorMessage}
        </Text>
      )}
      <Inline align="flex-end">
        {leadingButton}
        <View style={styles.box}>
          {/* An invisible copy of the text sets the height. The zero-width space keeps a trailing line break. */}
          <Text
            aria-hidden
            style={[styles.padded, styles.invisible]}
          >{`${inputProps.value || label}\u200b`}</Text>
          <TextInput
            {...inputProps}
            multiline
            aria-label={label}
            placeholder={label}
            placeholderTextColor={colors.muted}
            maxFontSizeMultiplier={maxFontScale}
            readOnly={!canWrite}
            style={[StyleSheet.absoluteFill, textStyles.body, styles.padded, styles.input]}
          />
        </View>
        <IconButton writes plain icon="send" tone="onAccent" {...sendAction} style={styles.send} />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    ...glass,
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 136,
    borderRadius: radius.button,
    overflow: 'hidden',
  },
  padded: { paddingHorizontal: 14, paddingTop: 10, paddingBottom: 9 },
  invisible: { opacity: 0 },
  input: { color: colors.text, textAlignVertical: 'top', outlineWidth: 0, outlineStyle: 'solid' },
  send: { backgroundColor: colors.accent },
});
