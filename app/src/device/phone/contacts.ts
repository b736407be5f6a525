import {presentContactPickerAsync, requestPermissionsAsync} from 'expo-contacts/legacy';
import {Platform} from 'react-native';
import type {Contacts} from '../device';

export const contacts: Contacts = {
  async pick() {
    // iOS hands over the chosen contact itself. Android hands over only its id, to be looked up.
    if (Platform.OS === 'android' && !(await requestPermissionsAsync()).granted) {
      return 'denied';
    }
    const contact = await presentContactPickerAsync();
    if (!contact) {
      return 'cancelled';
    }
    return {
      // Despite its type, `name` is absent from a card that names only a company.
      name: contact.name || contact.company || '',
      phones: contact.phoneNumbers?.flatMap(phone => phone.number ?? []) ?? [],
    };
  },
};
