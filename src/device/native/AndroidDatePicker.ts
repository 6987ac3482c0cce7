import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { min } from 'date-fns';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../componentTypes';

function openDialog(mode: 'date' | 'time', value: Date, props: DatePickerProps) {
  return new Promise<Date | null>(resolve => {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate: props.maximumDate,
      is24Hour: true,
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined dialog, so `datetime` asks for the date and then for the time. */
async function pickValue(props: DatePickerProps): Promise<Date | null> {
  const date = await openDialog('date', props.initialValue, props);
  const value = date && props.mode === 'datetime' ? await openDialog('time', date, props) : date;
  // The time dialog ignores `maximumDate`.
  return value && props.maximumDate ? min([value, props.maximumDate]) : value;
}

export function AndroidDatePicker(props: DatePickerProps) {
  const openPicker = useEffectEvent(() => pickValue(props));
  const reportResult = useEffectEvent((value: Date | null) =>
    value ? props.onConfirm(value) : props.onCancel(),
  );

  useEffect(() => {
    let isMounted = true;
    void openPicker().then(value => isMounted && reportResult(value));
    return () => {
      isMounted = false;
    };
  }, []);

  return null;
}
