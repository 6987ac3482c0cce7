import { format, parse } from 'date-fns';
import { useEffect, useRef, useState, type SyntheticEvent } from 'react';
import type { DatePickerProps } from '../../../src/device/componentTypes';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function DatePicker(props: DatePickerProps) {
  const { type, pattern } = INPUTS[props.mode];
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [value, setValue] = useState(format(props.initialValue, pattern));

  useEffect(() => dialogRef.current?.showModal(), []);

  function handleSubmit(event: SyntheticEvent) {
    event.preventDefault();
    props.onConfirm(parse(value, pattern, props.initialValue));
  }

  return (
    <dialog
      ref={dialogRef}
      className="date-picker"
      aria-label={props.title}
      lang={props.languageTag}
      onCancel={props.onCancel}
    >
      <form onSubmit={handleSubmit}>
        <label>
          {props.title}
          <input
            required
            data-testid="date-picker-input"
            type={type}
            value={value}
            max={props.maximumDate && format(props.maximumDate, pattern)}
            onChange={event => setValue(event.target.value)}
          />
        </label>
        <div className="date-picker-actions">
          <button type="button" onClick={props.onCancel}>
            {props.cancelLabel}
          </button>
          <button type="submit">{props.confirmLabel}</button>
        </div>
      </form>
    </dialog>
  );
}
