import {screen} from '@testing-library/react-native';
import {i18n} from '../src/i18n';
import {FaultList} from '../src/screens/imports/components/fault-list';
import {SpreadsheetsScreen} from '../src/screens/imports/spreadsheets.screen';
import {Phone} from './support/phone';
import {renderOn} from './support/render';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test("a phone gives the desk's address in place of a file chooser", async () => {
  await renderOn(await Phone.signedIn(), <SpreadsheetsScreen />);
  expect(screen.getByText('http://127.0.0.1/desk/')).toBeVisible();
  expect(screen.queryByRole('button')).toBeNull();
});

test('faults are told in Hindi, from their codes', async () => {
  const phone = await Phone.signedIn();
  await i18n.changeLanguage('hi');
  const faults = [
    {row: 5, code: 'contradicts_row', params: {row: 4}, message: 'In English'},
    {row: 6, code: 'too_long', params: {limit: 40}, message: 'In English'},
  ];
  await renderOn(phone, <FaultList faults={faults} />);
  expect(screen.getByText('यह लाइन 4 से मेल नहीं खाता।')).toBeVisible();
  expect(screen.getByText(/40 अक्षर/)).toBeVisible();
});
