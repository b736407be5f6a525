import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Linking, Platform, Share} from 'react-native';
import type {Device} from '../device';
import {contacts} from './contacts';
import {startCrashReports} from './crash-reports';
import {AndroidDatePicker, IosDatePicker} from './date-picker';
import {keychain} from './keychain';
import {photos} from './photos';
import {scanner} from './scanner';

export interface PhoneSettings {
  apiUrl: string;
  sentryDsn?: string;
}

export const createPhoneDevice = ({apiUrl, sentryDsn}: PhoneSettings): Device => ({
  // First, so that a library that fails to load is reported too.
  crashReports: sentryDsn ? startCrashReports(sentryDsn) : undefined,
  apiUrl: apiUrl.replace(/\/+$/, ''),
  keychain,
  durableStorage: createAsyncStorage('durable'),
  cacheStorage: createAsyncStorage('cache'),
  scanner,
  photos,
  DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
  contacts,
  openSettings: () => Linking.openSettings(),
  async share(message) {
    await Share.share({message});
  },
});
