import {isScannedCode, useObjectOutput, type ScannedObjectType} from 'react-native-vision-camera';
import type * as android from './use-code-reader';

// A new array would rebuild the camera's session on every render.
const types: ScannedObjectType[] = ['qr'];

/** iOS reads QR codes itself. ML Kit is not linked there, and importing its package would throw. */
export const useCodeReader: typeof android.useCodeReader = onTexts =>
  useObjectOutput({
    types,
    onObjectsScanned: objects => onTexts(objects.filter(isScannedCode).map(code => code.value)),
  });
