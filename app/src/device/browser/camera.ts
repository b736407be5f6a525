import {useCallback, useEffect, useState} from 'react';
import type {CameraAccess} from '../device';

// TypeScript's DOM library lacks the torch of the Image Capture standard.
declare global {
  interface MediaTrackCapabilities {
    torch?: boolean;
  }
  interface MediaTrackConstraintSet {
    torch?: boolean;
  }
}

type Finding = Omit<CameraAccess, 'request'>;

export const openCamera = () =>
  navigator.mediaDevices.getUserMedia({video: {facingMode: 'environment'}});

export const closeCamera = (stream: MediaStream) =>
  stream.getTracks().forEach(track => track.stop());

export const trackWithTorch = (stream: MediaStream) =>
  stream.getVideoTracks().find(track => track.getCapabilities().torch);

/** Shows the browser's prompt, unless that has been answered. */
async function tryCamera(): Promise<Finding> {
  try {
    const stream = await openCamera();
    const hasTorch = !!trackWithTorch(stream);
    closeCamera(stream);
    return {state: 'granted', hasTorch};
  } catch (error) {
    const refused = error instanceof DOMException && error.name === 'NotAllowedError';
    return {state: refused ? 'blocked' : 'no_camera', hasTorch: false};
  }
}

const askable: Finding = {state: 'askable', hasTorch: false};

export function useCameraAccess(): CameraAccess {
  const [finding, setFinding] = useState<Finding>({state: 'checking', hasTorch: false});
  const request = useCallback(async () => setFinding(await tryCamera()), []);

  useEffect(() => {
    const watching = new AbortController();
    navigator.permissions.query({name: 'camera'}).then(
      permission => {
        const follow = () => (permission.state === 'prompt' ? setFinding(askable) : request());
        permission.addEventListener('change', follow, {signal: watching.signal});
        return follow();
      },
      () => setFinding(askable),
    );
    return () => watching.abort();
  }, [request]);

  return {...finding, request};
}
