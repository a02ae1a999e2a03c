import { useController, type FieldValues } from 'react-hook-form';
import { Chip, ChipRow, type Option } from '../ui';
import { FieldFrame, type FieldProps } from './FieldFrame';

/** Several of the options if the field holds a list, otherwise one. */
export function ChipsField<Values extends FieldValues>({
  control,
  name,
  options,
  ...frame
}: FieldProps<Values> & { options: Option<string | number>[] }) {
  const { field, fieldState } = useController({ control, name });
  const held: unknown = field.value;
  const isChosen = (value: unknown) => (Array.isArray(held) ? held.includes(value) : held === value);
  const toggled = (tapped: unknown) =>
    options.map(({ value }) => value).filter((value) => isChosen(value) !== (value === tapped));
  return (
    <FieldFrame fieldRef={field.ref} {...frame} fault={fieldState.error?.message}>
      <ChipRow>
        {options.map(({ value, ...chip }) => (
          <Chip
            key={value}
            {...chip}
            role={Array.isArray(held) ? 'checkbox' : 'radio'}
            selected={isChosen(value)}
            onPress={() => field.onChange(Array.isArray(held) ? toggled(value) : value)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
