import type {Contacts} from '../../app/src/device/device';
import {showSystemDialog} from './system-dialog';

const addressBook = [
  {name: 'Anil Deshmukh', phones: ['+91 98220 11001']},
  {name: 'Farida Qureshi', phones: ['098220-11002', '+91 98220 11003', '020 2612 3456']},
  {name: 'Gopal Tyres', phones: []},
];

export const contacts: Contacts = {
  async pick() {
    const pressed = await showSystemDialog('Contacts', 'These contacts are invented.', [
      ...addressBook.map(({name}) => name),
      'Deny access',
      'Cancel',
    ]);
    if (pressed === 'Deny access') return 'denied';
    return addressBook.find(({name}) => name === pressed) ?? 'cancelled';
  },
};
