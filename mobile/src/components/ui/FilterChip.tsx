import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from './Chip';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  picture?: ReactNode;
}

interface Props<Value> {
  title: string;
  /** The chip's label while the filter is off. Defaults to `title`. */
  placeholder?: string;
  /** An option whose value is `undefined` turns the filter off. */
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A chip that opens its choices in a sheet. */
export function FilterChip<Value>({ title, placeholder = title, options, value, onChange }: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = value === undefined ? undefined : options.find((option) => option.value === value);
  const choose = (option: Option<Value>) => {
    setIsOpen(false);
    onChange(option.value);
  };
  return (
    <>
      <Chip
        role="button"
        label={chosen ? `${title}: ${chosen.label}` : placeholder}
        text={chosen?.label}
        picture={chosen?.picture}
        selected={!!chosen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {options.map((option) => (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={option.value === value}
              label={option.label}
              onPress={() => choose(option)}
              style={styles.option}
            >
              {option.picture}
              <Text tone={option.value === value ? 'accent' : 'text'} style={styles.optionText}>
                {option.label}
              </Text>
              {option.value === value && <Icon name="checkmark" tone="accent" />}
            </Touchable>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 12, paddingRight: 12 },
  optionText: { flexGrow: 1 },
});
