import {useCallback, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
  VisionCamera,
  type CameraDevice,
  type PermissionState,
} from 'react-native-vision-camera';
import type {CameraAccess, Scanner, ViewfinderProps} from '../device';
import {useCodeReader} from './use-code-reader';

type BackCamera = CameraDevice | 'checking' | 'no_camera';

/** `useCameraDevice` gives the same answer while it is looking and when it has found nothing. */
function useBackCamera() {
  const [camera, setCamera] = useState<BackCamera>('checking');
  useEffect(() => {
    VisionCamera.createDeviceFactory()
      .then(cameras => setCamera(cameras.getDefaultCamera('back') ?? 'no_camera'))
      .catch(() => setCamera('no_camera'));
  }, []);
  return camera;
}

function stateOf({hasPermission, canRequestPermission}: PermissionState) {
  if (hasPermission) {
    return 'granted';
  }
  return canRequestPermission ? 'askable' : 'blocked';
}

function useAccess(): CameraAccess {
  // This hook reads the permission again whenever the app comes back, as from Settings.
  const permission = useCameraPermission();
  const camera = useBackCamera();
  const {requestPermission} = permission;
  const request = useCallback(async () => {
    await requestPermission();
  }, [requestPermission]);
  return typeof camera === 'string'
    ? {state: camera, hasTorch: false, request}
    : {state: stateOf(permission), hasTorch: camera.hasTorch, request};
}

function Viewfinder({active, torch, onRead, onError}: ViewfinderProps) {
  const camera = useCameraDevice('back');
  const [running, setRunning] = useState(false);
  const codes = useCodeReader(texts => {
    const text = texts.find(Boolean);
    // Frames already being read still arrive after the camera is told to stop.
    if (active && text) {
      onRead(text);
    }
  }, onError);
  if (!camera) {
    return null;
  }
  // Android refuses any torch setting, even "off", without a torch or before the camera runs.
  const canSetTorch = active && running && camera.hasTorch;
  const torchMode = torch ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={camera}
      outputs={[codes]}
      isActive={active}
      torchMode={canSetTorch ? torchMode : undefined}
      // Android's default surface ignores its parent's rounded corners.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onStarted={() => setRunning(true)}
      onStopped={() => setRunning(false)}
      onError={onError}
    />
  );
}

export const scanner: Scanner = {useAccess, Viewfinder};
