import {NativeModules} from 'react-native';
import {startOnPhone} from '../../app/src/start-on-phone';
import {localPushChannel} from './push-channel';

// The dev server runs on the computer that served this script, by whatever name the phone knows it.
const {hostname} = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const apiUrl = `http://${hostname}:3000`;

startOnPhone({apiUrl, push: localPushChannel(apiUrl)});
