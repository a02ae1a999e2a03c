import { SEARCH_TEXT } from '@cuetown/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { colors, fonts, glass, radius, TOUCH_TARGET, typeScale } from '../../theme';
import { useMaxFontScale } from './fontScale';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Inline } from './Stack';

interface Props {
  label: string;
  /** Gets the trimmed text once typing pauses. */
  onSearch: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({ label, onSearch, autoFocus }: Props) {
  const { t } = useTranslation();
  const maxFontScale = useMaxFontScale();
  const [text, setText] = useState('');
  const search = useDebouncedCallback(onSearch, 200);
  const change = (typed: string) => {
    setText(typed);
    search(typed.trim());
  };
  return (
    <Inline style={styles.box}>
      <Icon name="search" size={18} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={text}
        onChangeText={change}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={SEARCH_TEXT.max}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.input}
      />
      {!!text && (
        <IconButton
          plain
          icon="close-circle"
          tone="muted"
          label={t('common.clearSearch')}
          onPress={() => change('')}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  box: { ...glass, paddingLeft: 14, borderRadius: radius.button },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typeScale.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
