module.exports = {
  dependencies: {
    // It brings ML Kit, which on iOS cannot be kept from reporting to Google.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
