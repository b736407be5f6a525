import {limits} from '@brakeline/contract';
import {Directory, File, Paths} from 'expo-file-system';
import {Image} from 'react-native-compressor';
import {launchCamera, launchImageLibrary, type OptionsCommon} from 'react-native-image-picker';
import {VisionCamera} from 'react-native-vision-camera';
import {v4 as uuid} from 'uuid';
import type {LocalFile, Photos} from '../device';

const KEPT_FOLDER = 'kept-photos';

const launchers = {camera: launchCamera, gallery: launchImageLibrary};

const pickerOptions: OptionsCommon = {
  mediaType: 'photo',
  // With these, iOS turns HEIC into JPEG and encodes it afresh, which drops its location tags.
  assetRepresentationMode: 'compatible',
  quality: 0.9,
};

const newJpegIn = (folder: Directory) => new File(folder, `${uuid()}.jpg`);

const asLocalFile = ({uri, name}: File): LocalFile => ({uri, name, type: 'image/jpeg'});

/** iOS moves the app's folders when it is updated, so a kept photo is found again by its name. */
const locate = ({uri, name}: LocalFile) =>
  uri.endsWith(`/${KEPT_FOLDER}/${name}`)
    ? new File(Paths.document, KEPT_FOLDER, name)
    : new File(uri);

async function compress(uri: string) {
  // Asked for a file, Android's compressor copies location tags into it, and hands back the
  // original, whatever its sides and format, if that has fewer bytes. Asked for text, it does neither.
  const jpeg = await Image.compress(uri, {
    maxWidth: limits.photoSide,
    maxHeight: limits.photoSide,
    quality: 0.8,
    output: 'jpg',
    returnableOutputType: 'base64',
  });
  const file = newJpegIn(Paths.cache);
  file.write(jpeg, {encoding: 'base64'});
  return asLocalFile(file);
}

export const photos: Photos = {
  sources: ['camera', 'gallery'],

  async pick(source) {
    // Without the permission the picker does not ask: Android fails, and iOS shows a black screen.
    if (source === 'camera' && !(await VisionCamera.requestCameraPermission())) {
      return 'denied';
    }
    const {didCancel, errorCode, errorMessage, assets} = await launchers[source](pickerOptions);
    if (didCancel) {
      return 'cancelled';
    }
    if (errorCode === 'permission') {
      return 'denied';
    }
    const uri = assets?.[0]?.uri;
    if (!uri) {
      throw new Error(`The picker gave no photo: ${errorMessage ?? errorCode}`);
    }
    return compress(uri);
  },

  async keep(file) {
    const folder = new Directory(Paths.document, KEPT_FOLDER);
    folder.create({idempotent: true});
    const kept = newJpegIn(folder);
    await locate(file).copy(kept);
    return asLocalFile(kept);
  },

  async discard(kept) {
    const file = locate(kept);
    if (file.exists) {
      file.delete();
    }
  },

  async appendTo(form, file) {
    const found = locate(file);
    // The upload of a missing file fails like a lost connection, and would be tried for ever.
    if (!found.exists) {
      throw new Error('The photo is no longer on this phone.');
    }
    // React Native's FormData takes a file's address where the browser's takes a Blob.
    form.append('file', {...file, uri: found.uri} as unknown as Blob);
  },
};
