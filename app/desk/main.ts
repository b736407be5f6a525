import {startInBrowser} from '../src/start-in-browser';

startInBrowser({basePath: '/desk'});
