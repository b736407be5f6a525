import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

// A new array would rebuild the camera's session on every render.
const barcodeFormats: TargetBarcodeFormat[] = ['qr-code'];

/** Android reads QR codes with ML Kit, whose usage reports the manifest cuts off. */
export const useCodeReader = (
  onTexts: (texts: (string | undefined)[]) => void,
  onError: (error: Error) => void,
) =>
  useBarcodeScannerOutput({
    barcodeFormats,
    onError,
    onBarcodeScanned: barcodes => onTexts(barcodes.map(barcode => barcode.rawValue)),
  });
