import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {BrowserTab, Device} from '../device';
import {DatePicker} from './date-picker';
import {documents} from './documents';
import {photos} from './photos';
import {scanner} from './scanner';
import {tabCache, tabKeychain} from './tab-storage';

function thisTab(basePath: string): BrowserTab {
  const {title, documentElement} = document;
  return {
    basePath,
    reset() {
      window.history.replaceState(null, '', `${basePath}/`);
      document.title = title;
    },
    describe({language, dark}) {
      documentElement.lang = language;
      documentElement.style.colorScheme = dark ? 'dark' : 'light';
    },
  };
}

export const createBrowserDevice = (basePath: string): Device => ({
  apiUrl: window.location.origin,
  keychain: tabKeychain,
  durableStorage: createAsyncStorage('brakeline'),
  cacheStorage: tabCache,
  scanner,
  photos,
  DatePicker,
  documents,
  browserTab: thisTab(basePath),
});
