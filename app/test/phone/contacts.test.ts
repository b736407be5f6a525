import {presentContactPickerAsync, requestPermissionsAsync} from 'expo-contacts/legacy';
import {Platform} from 'react-native';
import {contacts} from '../../src/device/phone/contacts';

// Any call that reads the address book would fail here.
jest.mock('expo-contacts/legacy', () => ({
  presentContactPickerAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

function pickOn(system, {granted = true, card = null}) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', system);
  requestPermissionsAsync.mockResolvedValue({granted});
  presentContactPickerAsync.mockResolvedValue(card);
  return contacts.pick();
}

describe.each(['android', 'ios'])('on %s', system => {
  test('only the name and numbers of the picked card come back', async () => {
    const phoneNumbers = [{number: '98765 43210'}, {label: 'work'}, {number: '020 2612 3456'}];
    const card = {name: 'Sai Auto', phoneNumbers, emails: [{email: 'sai@example.com'}]};
    expect(await pickOn(system, {card})).toEqual({
      name: 'Sai Auto',
      phones: ['98765 43210', '020 2612 3456'],
    });
  });

  test('a card with only a company is named after it', async () => {
    const card = {company: 'Highway Motors'};
    expect(await pickOn(system, {card})).toEqual({name: 'Highway Motors', phones: []});
  });

  test('closing the picker is a cancellation', async () => {
    expect(await pickOn(system, {})).toBe('cancelled');
  });
});

test('Android opens no picker once the permission is refused', async () => {
  expect(await pickOn('android', {granted: false})).toBe('denied');
  expect(presentContactPickerAsync).not.toHaveBeenCalled();
});

test('iOS never asks for the address book', async () => {
  await pickOn('ios', {});
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});
