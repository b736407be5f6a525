import {startInBrowser} from '../../app/src/start-in-browser';
import {i18n} from '../../app/src/i18n';
import {contacts} from './contact-picker';
import {roomyCache} from './roomy-cache';
import {localPushChannel} from './push-channel';
import {share} from './share-sheet';

// Lets a journey picture one screen in both languages.
Object.assign(window, {i18n});

// A push's toast comes at a moment of its own, so a journey gets a channel only if it asks.
const hasPush = !navigator.webdriver || !!localStorage.push;

startInBrowser({
  basePath: '/app',
  cacheStorage: roomyCache,
  contacts,
  share,
  push: hasPush ? localPushChannel(location.origin) : undefined,
});
