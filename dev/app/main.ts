import {startInBrowser} from '../../app/src/start-in-browser';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {v4 as uuid} from 'uuid';
import {i18n} from '../../app/src/i18n';
import {contacts} from './contact-picker';
import {share} from './share-sheet';

// Each tab is a phone of its own, so that several roles can be tried side by side.
const phoneId = (sessionStorage.phoneId ??= uuid());

// Lets a journey picture one screen in both languages.
Object.assign(window, {i18n});

startInBrowser({
  basePath: '/app',
  cacheStorage: createAsyncStorage(`cache-${phoneId}`),
  contacts,
  share,
});
