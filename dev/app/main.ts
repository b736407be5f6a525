import {startInBrowser} from '../../app/src/start-in-browser';
import {i18n} from '../../app/src/i18n';
import {contacts} from './contact-picker';
import {roomyCache} from './roomy-cache';
import {share} from './share-sheet';

// Lets a journey picture one screen in both languages.
Object.assign(window, {i18n});

startInBrowser({
  basePath: '/app',
  cacheStorage: roomyCache,
  contacts,
  share,
});
