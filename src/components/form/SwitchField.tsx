import type { FieldValues } from 'react-hook-form';
import type { View } from 'react-native';
import { SwitchRow } from '../SwitchRow';
import { FieldFrame } from './FieldFrame';
import { useFormField, type FieldProps } from './useFormField';

export function SwitchField<Values extends FieldValues>(props: FieldProps<Values, boolean>) {
  const field = useFormField<Values, boolean, View>(props);
  return (
    <FieldFrame ref={field.frameRef} errorMessage={field.errorMessage}>
      <SwitchRow
        ref={field.controlRef}
        label={props.label}
        hint={props.hint}
        value={field.value ?? false}
        onChange={field.setValue}
      />
    </FieldFrame>
  );
}
