import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { DialogPicker, InlinePicker } from '../DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const props = {
  mode: 'datetime' as const,
  value: new Date('2027-02-10T04:00:00Z'),
  accessibilityLabel: 'Preferred time',
  onChange: jest.fn(),
  onClose: jest.fn(),
};
const selectedValue = new Date('2027-02-11T23:00:00Z');

function getOpenDialog() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

async function confirmDialog(value: Date) {
  const nativeEvent = { timestamp: value.getTime(), utcOffset: 480 };
  await act(async () => getOpenDialog().onValueChange?.({ nativeEvent }, value));
}

describe('InlinePicker', () => {
  it('picks an instant in WITA', () => {
    render(<InlinePicker {...props} />);

    fireEvent(screen.root, 'valueChange', {}, selectedValue);

    expect(screen.root).toHaveProp('timeZoneName', 'Asia/Makassar');
    expect(props.onChange).toHaveBeenCalledWith(selectedValue);
  });
});

describe('DialogPicker', () => {
  it('asks for the date and then the time, in WITA', async () => {
    render(<DialogPicker {...props} />);

    await confirmDialog(new Date('2027-02-12T04:00:00Z'));
    await confirmDialog(selectedValue);

    expect(jest.mocked(DateTimePickerAndroid.open).mock.calls).toMatchObject([
      [{ mode: 'date', timeZoneName: 'Asia/Makassar' }],
      [{ mode: 'time', timeZoneName: 'Asia/Makassar' }],
    ]);
    expect(props.onChange.mock.calls).toEqual([[selectedValue]]);
  });

  it('raises a time before minimumDate to minimumDate', async () => {
    render(<DialogPicker {...props} minimumDate={props.value} />);

    await confirmDialog(props.value);
    await confirmDialog(new Date('2027-02-10T01:00:00Z'));

    expect(props.onChange).toHaveBeenCalledWith(props.value);
  });

  it('closes without a change when it is dismissed', async () => {
    render(<DialogPicker {...props} />);

    await act(async () => getOpenDialog().onDismiss?.());

    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalled();
  });
});

describe('a minimumDate after the maximumDate', () => {
  const range = { minimumDate: selectedValue, maximumDate: props.value };

  it('becomes a valid range inline', () => {
    render(<InlinePicker {...props} {...range} />);

    expect(screen.root).toHaveProp('maximumDate', range.minimumDate);
  });

  it('becomes a valid range in a dialog', () => {
    render(<DialogPicker {...props} {...range} />);

    expect(getOpenDialog().maximumDate).toEqual(range.minimumDate);
  });
});
