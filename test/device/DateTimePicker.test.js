import NativePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import DateTimePicker from '../../src/device/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const nativeProps = () => NativePicker.mock.lastCall[0];

test('the picker shows Madrid’s clock, whatever the phone’s zone', async () => {
  await render(<DateTimePicker mode="time" value={0} />);

  expect(nativeProps().timeZoneName).toBe('Europe/Madrid');
});

test('a picked date is handed on as an instant', async () => {
  const onPick = jest.fn();
  await render(<DateTimePicker mode="date" value={0} onPick={onPick} />);
  nativeProps().onValueChange({}, new Date(60000));

  expect(onPick).toHaveBeenCalledWith(60000);
});
