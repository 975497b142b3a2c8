import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import type { CameraViewProps } from '@/types/appServices';

import { createCameraService } from './camera';

// The library's JavaScript is real; only its native modules are replaced.
const BACK_DEVICE = createDevice('back', true);
const FRONT_DEVICE = createDevice('front', false);
const nativeCamera = {
  getCameraPermissionStatus: jest.fn(),
  requestCameraPermission: jest.fn(),
};
const getDeviceConstants = jest.fn(() => ({ availableCameraDevices: [] }));
NativeModules.CameraView = nativeCamera;
NativeModules.CameraDevices = {
  getConstants: getDeviceConstants,
  addListener() {},
  removeListeners() {},
};

const runPermissionRequest = jest.fn((requestPermission) => requestPermission());
const camera = createCameraService({ runPermissionRequest });
const deviceListReadCountAtCreation = getDeviceConstants.mock.calls.length;

function createDevice(position: string, hasTorch: boolean) {
  return { id: position, position, hasTorch, physicalDevices: ['wide-angle-camera'] };
}

function emitDeviceList(devices: unknown[]) {
  act(() => DeviceEventEmitter.emit('CameraDevicesChanged', devices));
}

function getNativeProps() {
  return screen.UNSAFE_getByType('CameraView').props;
}

function emitCameraEvent(eventName: string, nativeEvent = {}) {
  act(() => getNativeProps()[eventName]({ nativeEvent }));
}

function renderCameraView(devices: unknown[], overrides: Partial<CameraViewProps> = {}) {
  const props = {
    isActive: true,
    isTorchOn: false,
    onCameraReady: jest.fn(),
    onCameraUnavailable: jest.fn(),
    onCodeScanned: jest.fn(),
    ...overrides,
  };
  render(<camera.CameraView {...props} />);
  emitDeviceList(devices);
  return props;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it('does not read the device list at app start', () => {
  expect(deviceListReadCountAtCreation).toBe(0);
});

describe('permission', () => {
  it.each([
    ['granted', true],
    ['denied', false],
    ['not-determined', false],
    ['restricted', false],
  ])('with status "%s" has hasPermission %s', (status, expected) => {
    nativeCamera.getCameraPermissionStatus.mockReturnValue(status);

    expect(camera.hasPermission()).toBe(expected);
  });

  it('is requested with status "denied", which Android reports before the first request', async () => {
    nativeCamera.getCameraPermissionStatus.mockReturnValue('denied');
    nativeCamera.requestCameraPermission.mockResolvedValue('granted');

    await expect(camera.requestPermission()).resolves.toBe(true);
  });

  it('is requested inside runPermissionRequest', async () => {
    nativeCamera.getCameraPermissionStatus.mockReturnValue('not-determined');
    runPermissionRequest.mockResolvedValueOnce(false);

    await camera.requestPermission();

    expect(runPermissionRequest).toHaveBeenCalledTimes(1);
    expect(nativeCamera.requestCameraPermission).not.toHaveBeenCalled();
  });

  it('is not requested again once granted', async () => {
    nativeCamera.getCameraPermissionStatus.mockReturnValue('granted');

    await expect(camera.requestPermission()).resolves.toBe(true);
    expect(runPermissionRequest).not.toHaveBeenCalled();
  });

  it.each([
    ['is refused', () => Promise.resolve('denied')],
    ['fails', () => Promise.reject(new Error('NO_ACTIVITY'))],
  ])('resolves with false when the request %s', async (_description, requestPermission) => {
    nativeCamera.getCameraPermissionStatus.mockReturnValue('denied');
    nativeCamera.requestCameraPermission.mockImplementation(requestPermission);

    await expect(camera.requestPermission()).resolves.toBe(false);
  });
});

describe('device', () => {
  it('is the back camera when there is one', () => {
    renderCameraView([FRONT_DEVICE, BACK_DEVICE]);

    expect(getNativeProps().cameraId).toBe('back');
  });

  it('is any other camera otherwise', () => {
    renderCameraView([FRONT_DEVICE]);

    expect(getNativeProps().cameraId).toBe('front');
  });

  it('is reported as unavailable when the list stays empty', () => {
    const { onCameraUnavailable } = renderCameraView([]);

    jest.advanceTimersByTime(2000);

    expect(onCameraUnavailable).toHaveBeenCalledTimes(1);
  });

  it('is not reported as unavailable when the list arrives late', () => {
    const { onCameraUnavailable } = renderCameraView([]);

    jest.advanceTimersByTime(1000);
    emitDeviceList([BACK_DEVICE]);
    jest.advanceTimersByTime(5000);

    expect(onCameraUnavailable).not.toHaveBeenCalled();
  });

  it('reports its torch when the session is initialized', () => {
    const { onCameraReady } = renderCameraView([BACK_DEVICE]);

    emitCameraEvent('onInitialized');

    expect(onCameraReady).toHaveBeenCalledWith({ hasTorch: true });
  });

  it('draws into a view that Android can clip', () => {
    renderCameraView([BACK_DEVICE]);

    expect(getNativeProps().androidPreviewViewType).toBe('texture-view');
  });
});

describe('scanner', () => {
  it('decodes QR codes only', () => {
    renderCameraView([BACK_DEVICE]);

    expect(getNativeProps().codeScannerOptions.codeTypes).toEqual(['qr']);
  });

  it('reports each code that has text', () => {
    const { onCodeScanned } = renderCameraView([BACK_DEVICE]);

    emitCameraEvent('onCodeScanned', { codes: [{ value: 'first' }, {}, { value: 'second' }] });

    expect(jest.mocked(onCodeScanned).mock.calls).toEqual([['first'], ['second']]);
  });

  it('keeps its configuration when onCodeScanned changes', () => {
    const props = renderCameraView([BACK_DEVICE]);
    const firstOptions = getNativeProps().codeScannerOptions;

    screen.rerender(<camera.CameraView {...props} onCodeScanned={jest.fn()} />);

    expect(getNativeProps().codeScannerOptions).toBe(firstOptions);
  });
});

describe('torch', () => {
  it.each([
    ['on', 'requested', BACK_DEVICE, {}],
    ['off', 'not requested', BACK_DEVICE, { isTorchOn: false }],
    ['off', 'the view is inactive', BACK_DEVICE, { isActive: false }],
    ['off', 'the device has none', FRONT_DEVICE, {}],
  ])('is %s when %s', (expectedTorch, _description, device, overrides) => {
    renderCameraView([device], { isTorchOn: true, ...overrides });

    emitCameraEvent('onStarted');

    expect(getNativeProps().torch).toBe(expectedTorch);
  });

  it('is off until the stream starts', () => {
    renderCameraView([BACK_DEVICE], { isTorchOn: true });

    expect(getNativeProps().torch).toBe('off');
  });
});

describe('camera error', () => {
  it.each([
    ['device/fatal-error', 1],
    ['system/camera-is-restricted', 1],
    ['session/recoverable-error', 0],
    ['device/camera-already-in-use', 0],
    ['unknown/unknown', 0],
  ])('"%s" while streaming calls onCameraUnavailable %i times', (code, expectedCallCount) => {
    const { onCameraUnavailable } = renderCameraView([BACK_DEVICE]);
    emitCameraEvent('onStarted');

    emitCameraEvent('onError', { code, message: '' });

    expect(onCameraUnavailable).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('"unknown/unknown" before the first start calls onCameraUnavailable', () => {
    const { onCameraUnavailable } = renderCameraView([BACK_DEVICE]);

    emitCameraEvent('onError', { code: 'unknown/unknown', message: '' });

    expect(onCameraUnavailable).toHaveBeenCalledTimes(1);
  });
});
