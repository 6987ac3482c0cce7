import { useImperativeHandle, useRef } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type HostInstance, type View } from 'react-native';
import type { FieldError } from '../../utils/validation';
import { useRevealView } from '../ScreenScrollView';

/** The props of every field component. Each subscribes to its own value, so typing renders only it. */
export interface FieldProps<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  validate?: (value: Value, values: Values) => FieldError | undefined;
}

/** Binds a field to its form. A failed submit scrolls to the field and focuses `controlRef`. */
export function useFormField<Values extends FieldValues, Value, Focusable extends HostInstance>({
  control,
  name,
  validate,
}: FieldProps<Values, Value>) {
  const { t } = useTranslation();
  const revealView = useRevealView();
  const frameRef = useRef<View>(null);
  const controlRef = useRef<Focusable>(null);

  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: (value: Value, values) => {
        const error = validate?.(value, values);
        return error ? t(`fieldErrors.${error.code}`, { ...error.limits }) : true;
      },
    },
  });

  const revealField = () => revealView(frameRef.current);

  useImperativeHandle(field.ref, () => ({
    focus() {
      revealField();
      if (controlRef.current) {
        controlRef.current.focus();
        AccessibilityInfo.sendAccessibilityEvent(controlRef.current, 'focus');
      }
    },
  }));

  return {
    value: field.value as Value | undefined,
    errorMessage: fieldState.error?.message,
    setValue: (value: Value) => field.onChange(value),
    markTouched: field.onBlur,
    revealField,
    frameRef,
    controlRef,
  };
}
