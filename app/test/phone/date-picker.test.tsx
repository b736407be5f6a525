import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {AndroidDatePicker, IosDatePicker} from '../../src/device/phone/date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'Calendar',
  DateTimePickerAndroid: {open: jest.fn()},
}));

const metrics = {
  frame: {x: 0, y: 0, width: 360, height: 640},
  insets: {top: 0, right: 0, bottom: 0, left: 0},
};

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 7, 23, 30)}));

function open(Picker, props = {}) {
  const onChange = jest.fn();
  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <Picker onChange={onChange} {...props}>
        {show => <Text onPress={show}>Next contact</Text>}
      </Picker>
    </SafeAreaProvider>,
  );
  fireEvent.press(screen.getByText('Next contact'));
  return onChange;
}

describe('on Android', () => {
  const dialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test.each([
    [{}, 7],
    [{value: '2027-01-20'}, 20],
    [{min: '2027-01-10'}, 10],
    [{max: '2027-01-03'}, 3],
  ])('%j opens on day %i', (props, day) => {
    open(AndroidDatePicker, props);
    expect(dialog().value).toEqual(new Date(2027, 0, day));
  });

  test('the last day may be chosen, and comes back as the phone’s own day', () => {
    const onChange = open(AndroidDatePicker, {max: '2027-01-31'});
    expect(dialog().maximumDate).toEqual(new Date(2027, 0, 31, 23, 59, 59, 999));
    dialog().onValueChange({}, new Date(2027, 0, 31, 0, 5));
    expect(onChange.mock.calls).toEqual([['2027-01-31']]);
  });
});

describe('on iOS', () => {
  const calendar = () => screen.UNSAFE_queryByType('Calendar');
  const mark = date => fireEvent(calendar(), 'valueChange', {}, date);

  test('Done chooses the marked day', () => {
    const onChange = open(IosDatePicker);
    mark(new Date(2027, 0, 12));
    fireEvent.press(screen.getByText('Done'));
    expect(onChange.mock.calls).toEqual([['2027-01-12']]);
    expect(calendar()).toBeNull();
  });

  test('closing the sheet changes nothing', () => {
    const onChange = open(IosDatePicker);
    mark(new Date(2027, 0, 12));
    fireEvent.press(screen.getByRole('button', {name: 'Close'}));
    expect(onChange).not.toHaveBeenCalled();
    expect(calendar()).toBeNull();
  });
});
