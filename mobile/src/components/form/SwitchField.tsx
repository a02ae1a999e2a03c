import { useController, type FieldValues } from 'react-hook-form';
import { RowGroup, SwitchRow, type IconName } from '../ui';
import type { FieldProps } from './FieldFrame';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  hint,
  ...look
}: FieldProps<Values> & { icon: IconName }) {
  const { field } = useController({ control, name });
  return (
    <RowGroup>
      <SwitchRow {...look} note={hint} value={field.value} onChange={field.onChange} />
    </RowGroup>
  );
}
