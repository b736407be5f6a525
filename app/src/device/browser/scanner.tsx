import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {Scanner, ViewfinderProps} from '../device';
import {closeCamera, openCamera, trackWithTorch, useCameraAccess} from './camera';

const READ_EVERY_MS = 200;

async function readFrame(video: HTMLVideoElement | null) {
  if (!video?.videoWidth) return undefined;
  const {videoWidth: width, videoHeight: height} = video;
  const context = new OffscreenCanvas(width, height).getContext('2d', {willReadFrequently: true});
  if (!context) throw new Error("This browser cannot read the camera's picture.");
  context.drawImage(video, 0, 0);
  const {data} = context.getImageData(0, 0, width, height);
  const {default: findCode} = await import('jsqr');
  return findCode(data, width, height, {inversionAttempts: 'dontInvert'})?.data;
}

function Viewfinder({active, torch, onRead, onError}: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [stream, setStream] = useState<MediaStream>();
  const report = useEffectEvent((text?: string) => active && text && onRead(text));
  const fail = useEffectEvent(onError);

  useEffect(() => {
    if (!active) return;
    const opening = openCamera();
    opening.then(setStream, fail);
    const timer = setInterval(() => readFrame(video.current).then(report, fail), READ_EVERY_MS);
    return () => {
      clearInterval(timer);
      opening.then(closeCamera, () => {});
    };
  }, [active]);

  useEffect(() => {
    if (video.current && stream) video.current.srcObject = stream;
  }, [stream]);

  useEffect(() => {
    if (!stream?.active) return;
    trackWithTorch(stream)
      ?.applyConstraints({advanced: [{torch}]})
      .catch(fail);
  }, [stream, torch]);

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      className="absolute inset-0 h-full w-full object-cover"
    />
  );
}

export const scanner: Scanner = {useAccess: useCameraAccess, Viewfinder};
