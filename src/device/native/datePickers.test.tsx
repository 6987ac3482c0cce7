import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { DatePickerProps } from '../componentTypes';
import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { createElement } = jest.requireActual('react');
  return {
    __esModule: true,
    default: (props: object) => createElement('RNDateTimePicker', { testID: 'picker', ...props }),
    DateTimePickerAndroid: { open: jest.fn() },
  };
});

const NOW = new Date('2027-01-10T12:00:00Z');
const YESTERDAY_NOON = new Date('2027-01-09T12:00:00Z');
const YESTERDAY_MORNING = new Date('2027-01-09T08:30:00Z');
const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

function buildProps(mode: DatePickerProps['mode']): DatePickerProps {
  return {
    mode,
    initialValue: NOW,
    maximumDate: NOW,
    languageTag: 'en',
    title: 'Time of the event',
    confirmLabel: 'Done',
    cancelLabel: 'Cancel',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

describe('AndroidDatePicker', () => {
  const getDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
  const confirmDialog = (value: Date) =>
    act(async () => getDialog()?.onValueChange?.(CHANGE_EVENT, value));

  function renderPicker(mode: DatePickerProps['mode']) {
    const props = buildProps(mode);
    render(<AndroidDatePicker {...props} />);
    return props;
  }

  it('confirms a date after one dialog', async () => {
    const { onConfirm } = renderPicker('date');

    await confirmDialog(YESTERDAY_NOON);

    expect(onConfirm).toHaveBeenCalledWith(YESTERDAY_NOON);
  });

  it('asks for the time on the chosen date', async () => {
    renderPicker('datetime');

    await confirmDialog(YESTERDAY_NOON);

    expect(getDialog()).toMatchObject({ mode: 'time', value: YESTERDAY_NOON });
  });

  it('limits a later time to maximumDate', async () => {
    const { onConfirm } = renderPicker('datetime');

    await confirmDialog(NOW);
    await confirmDialog(new Date('2027-01-10T18:00:00Z'));

    expect(onConfirm).toHaveBeenCalledWith(NOW);
  });

  it('cancels when the time dialog is dismissed', async () => {
    const { onConfirm, onCancel } = renderPicker('datetime');
    await confirmDialog(YESTERDAY_NOON);

    await act(async () => getDialog()?.onDismiss?.());

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});

describe('IosDatePicker', () => {
  function renderChangedPicker() {
    const props = buildProps('datetime');
    render(
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 34, left: 0 }}>
        <IosDatePicker {...props} />
      </SafeAreaInsetsContext>,
    );
    fireEvent(screen.getByTestId('picker'), 'valueChange', CHANGE_EVENT, YESTERDAY_MORNING);
    return props;
  }

  it('confirms the value on the wheels', () => {
    const { onConfirm } = renderChangedPicker();

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith(YESTERDAY_MORNING);
  });

  it('discards the value on Cancel', () => {
    const { onConfirm, onCancel } = renderChangedPicker();

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
