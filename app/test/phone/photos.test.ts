import {Paths} from 'expo-file-system';
import {Image} from 'react-native-compressor';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {VisionCamera} from 'react-native-vision-camera';
import {photos} from '../../src/device/phone/photos';

const mockDisk = new Map();

jest.mock('expo-file-system', () => {
  class Directory {
    constructor(...parts) {
      this.uri = parts.map(part => part.uri ?? part).join('/');
      this.name = this.uri.split('/').pop();
    }
    create() {}
  }
  class File extends Directory {
    get exists() {
      return mockDisk.has(this.uri);
    }
    write(content) {
      mockDisk.set(this.uri, content);
    }
    async copy(target) {
      target.write(mockDisk.get(this.uri));
    }
    delete() {
      if (!mockDisk.delete(this.uri)) {
        throw new Error('No such file');
      }
    }
  }
  return {Directory, File, Paths: {cache: 'file:///cache'}};
});
jest.mock('react-native-compressor', () => ({Image: {compress: jest.fn()}}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {requestCameraPermission: jest.fn()},
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockDisk.clear();
  Paths.document = 'file:///first-install/Documents';
  VisionCamera.requestCameraPermission.mockResolvedValue(true);
  launchCamera.mockResolvedValue({assets: [{uri: 'file:///camera.jpg'}]});
  launchImageLibrary.mockResolvedValue({assets: [{uri: 'file:///gallery.jpg'}]});
  Image.compress.mockImplementation(async uri => `compressed ${uri}`);
});

async function uploadOf(file) {
  const form = {append: jest.fn()};
  await photos.appendTo(form, file);
  const [field, part] = form.append.mock.lastCall;
  expect([field, part.type]).toEqual(['file', 'image/jpeg']);
  return mockDisk.get(part.uri);
}

/** iOS moves the documents and may empty the cache. */
function updateApp() {
  const documents = [...mockDisk].filter(([uri]) => uri.startsWith(Paths.document));
  mockDisk.clear();
  documents.forEach(([uri, content]) => mockDisk.set(uri.replace('first', 'second'), content));
  Paths.document = 'file:///second-install/Documents';
}

test.each(photos.sources)('a %s photo is compressed to 1600 px', async source => {
  expect(await uploadOf(await photos.pick(source))).toBe(`compressed file:///${source}.jpg`);
  expect(Image.compress.mock.lastCall[1]).toMatchObject({maxWidth: 1600, maxHeight: 1600});
});

test('without the camera permission, the camera stays shut and the gallery opens', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false);
  expect(await photos.pick('camera')).toBe('denied');
  expect(launchCamera).not.toHaveBeenCalled();
  expect(await photos.pick('gallery')).toHaveProperty('uri');
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
])('the picker’s %j is %s', async (answer, outcome) => {
  launchImageLibrary.mockResolvedValue(answer);
  expect(await photos.pick('gallery')).toBe(outcome);
});

test('a missing camera is an error that says so', async () => {
  launchCamera.mockResolvedValue({errorCode: 'camera_unavailable'});
  await expect(photos.pick('camera')).rejects.toThrow('camera_unavailable');
});

test('a kept photo outlives an update, until it is discarded', async () => {
  const kept = await photos.keep(await photos.pick('camera'));
  updateApp();
  expect(await uploadOf(kept)).toBe('compressed file:///camera.jpg');
  await photos.discard(kept);
  await photos.discard(kept);
  expect(mockDisk.size).toBe(0);
  await expect(uploadOf(kept)).rejects.toThrow('no longer on this phone');
});

test('a photo kept again outlives the discarding of its first copy', async () => {
  const first = await photos.keep(await photos.pick('camera'));
  const second = await photos.keep(first);
  await photos.discard(first);
  expect(await uploadOf(second)).toBe('compressed file:///camera.jpg');
});
