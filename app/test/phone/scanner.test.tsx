import {act, render, renderHook, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

// The library's own hooks run; only its native objects and its view are replaced.
const mockCameras = {
  cameraDevices: [],
  getDefaultCamera: jest.fn(),
  addOnCameraDevicesChangedListener: () => ({remove() {}}),
};
const mockNative = {
  cameraPermissionStatus: 'authorized',
  requestCameraPermission: jest.fn(),
  createDeviceFactory: jest.fn(async () => mockCameras),
  createBarcodeScannerOutput: ({barcodeFormats, onBarcodeScanned}) => ({
    formats: barcodeFormats,
    see: texts => onBarcodeScanned(texts.map(rawValue => ({rawValue}))),
  }),
  createObjectOutput: ({enabledObjectTypes}) => ({
    formats: enabledObjectTypes,
    setOnObjectsScannedCallback(onObjects) {
      this.see = texts => onObjects(texts.map(value => ({value})));
    },
  }),
};
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {createHybridObject: () => mockNative},
  getHostComponent: name => name,
}));
jest.mock('react-native-vision-camera', () => ({
  ...jest.requireActual('react-native-vision-camera'),
  Camera: 'Camera',
}));
const mockReader = {};
jest.mock('../../src/device/phone/use-code-reader', () => mockReader);
const {scanner} = jest.requireActual('../../src/device/phone/scanner');

const settle = () => act(async () => {});

beforeEach(() => {
  mockNative.cameraPermissionStatus = 'authorized';
  mockCameras.getDefaultCamera.mockReturnValue({id: 'back', hasTorch: true});
});

describe('camera access', () => {
  async function access() {
    const {result} = renderHook(scanner.useAccess);
    expect(result.current.state).toBe('checking');
    await settle();
    return result;
  }

  test.each([
    ['authorized', 'granted'],
    ['not-determined', 'askable'],
    ['denied', 'blocked'],
    ['restricted', 'blocked'],
  ])('the system’s "%s" is %s', async (status, state) => {
    mockNative.cameraPermissionStatus = status;
    expect((await access()).current).toMatchObject({state, hasTorch: true});
  });

  test('follows the answer to the prompt', async () => {
    mockNative.cameraPermissionStatus = 'not-determined';
    mockNative.requestCameraPermission.mockImplementation(async () => {
      mockNative.cameraPermissionStatus = 'denied';
    });
    const result = await access();
    await act(result.current.request);
    expect(result.current.state).toBe('blocked');
  });

  test('is checked again on return from Settings', async () => {
    mockNative.cameraPermissionStatus = 'denied';
    const result = await access();
    mockNative.cameraPermissionStatus = 'authorized';
    const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
    act(() => onAppStateChange('active'));
    expect(result.current.state).toBe('granted');
  });

  test('says when there is no back camera', async () => {
    mockCameras.getDefaultCamera.mockReturnValue(undefined);
    expect((await access()).current).toMatchObject({state: 'no_camera', hasTorch: false});
  });

  test('says the same when the camera service fails', async () => {
    mockNative.createDeviceFactory.mockRejectedValueOnce(new Error('CameraX did not start'));
    expect((await access()).current.state).toBe('no_camera');
  });
});

describe.each([
  ['Android', 'use-code-reader.ts', 'qr-code'],
  ['iOS', 'use-code-reader.ios.ts', 'qr'],
])('viewfinder on %s', (_system, reader, format) => {
  beforeAll(() => {
    mockReader.useCodeReader = jest.requireActual(`../../src/device/phone/${reader}`).useCodeReader;
  });

  const viewfinder = props => (
    <scanner.Viewfinder active torch={false} onRead={jest.fn()} onError={jest.fn()} {...props} />
  );
  const camera = () => screen.root.props;
  const see = texts => camera().outputs[0].see(texts);

  test('reports the first readable code of a frame', () => {
    const onRead = jest.fn();
    render(viewfinder({onRead}));
    see([]);
    see([undefined, 'FIRST', 'SECOND']);
    expect(camera().outputs[0].formats).toEqual([format]);
    expect(onRead.mock.calls).toEqual([['FIRST']]);
  });

  test('when inactive, stops the camera and drops late frames, but keeps its session', () => {
    const onRead = jest.fn();
    render(viewfinder({onRead}));
    const [output] = camera().outputs;
    screen.rerender(viewfinder({onRead, active: false}));
    see(['LATE']);
    expect(camera().isActive).toBe(false);
    expect(camera().outputs[0]).toBe(output);
    expect(onRead).not.toHaveBeenCalled();
  });

  test('sets the torch only while the camera runs', () => {
    render(viewfinder({torch: true}));
    expect(camera().torchMode).toBeUndefined();
    act(camera().onStarted);
    expect(camera().torchMode).toBe('on');
    act(camera().onStopped);
    expect(camera().torchMode).toBeUndefined();
  });

  test('never sets a torch that the camera lacks', () => {
    mockCameras.getDefaultCamera.mockReturnValue({id: 'back', hasTorch: false});
    render(viewfinder({}));
    act(camera().onStarted);
    expect(camera().torchMode).toBeUndefined();
  });

  test('draws nothing without a camera', () => {
    mockCameras.getDefaultCamera.mockReturnValue(undefined);
    expect(render(viewfinder({})).toJSON()).toBeNull();
  });
});
