import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {type Action, Button, Icon, IconButton, Text} from '../../../components';
import {useDevice} from '../../../context/device.context';
import type {ViewfinderProps} from '../../../device/device';
import {useInFront} from '../../../hooks/use-in-front';

type LiveViewProps = Omit<ViewfinderProps, 'torch'> & {hasTorch: boolean; brief: boolean};

function LiveView({hasTorch, brief, ...camera}: LiveViewProps) {
  const {t} = useTranslation();
  const {Viewfinder} = useDevice().scanner;
  const [torch, setTorch] = useState(false);
  if (torch && !camera.active) setTorch(false);
  return (
    <>
      <View className="absolute inset-0">
        <Viewfinder {...camera} torch={torch} />
      </View>
      <View className="absolute inset-0 items-center justify-center p-4">
        <View className="aspect-square h-full max-h-52 rounded-2xl border-[3px] border-on-brand-success" />
      </View>
      {!brief && (
        <View className="absolute bottom-3 self-center rounded-full bg-night px-3 py-0.5">
          <Text variant="caption" tone="on-brand">
            {t('scans.camera.aim')}
          </Text>
        </View>
      )}
      {hasTorch && (
        <View className="absolute right-2 top-2 rounded-md bg-night">
          <IconButton
            icon={torch ? 'flashlight-off' : 'flashlight'}
            tone={torch ? 'on-brand-warning' : 'on-brand'}
            label={t(torch ? 'scans.camera.torchOff' : 'scans.camera.torchOn')}
            onPress={() => setTorch(!torch)}
          />
        </View>
      )}
    </>
  );
}

interface Obstacle {
  title: string;
  message: string;
  action?: Action;
}

function Explanation({title, message, action, brief}: Obstacle & {brief: boolean}) {
  return (
    <View className="max-w-sm items-center gap-2 self-center p-3">
      {!brief && <Icon name="camera-off-outline" tone="on-brand" size={48} />}
      <Text variant={brief ? 'strong' : 'heading'} tone="on-brand" className="text-center">
        {title}
      </Text>
      {!brief && (
        <Text tone="on-brand" className="mb-2 text-center">
          {message}
        </Text>
      )}
      {action && <Button {...action} />}
    </View>
  );
}

interface CameraPaneProps {
  /** Says less, to leave room for a result. */
  brief: boolean;
  onRead(text: string): void;
}

/** The viewfinder, or why there is none and what to do about it. */
export function CameraPane({brief, onRead}: CameraPaneProps) {
  const {t} = useTranslation();
  const {scanner, openSettings} = useDevice();
  const {state, hasTorch, request} = scanner.useAccess();
  const inFront = useInFront();
  const [stopped, setStopped] = useState(false);
  if (stopped && !inFront) setStopped(false);

  const asked = useRef(false);
  useEffect(() => {
    if (state !== 'askable' || !inFront || asked.current) return;
    asked.current = true;
    request();
  }, [state, inFront, request]);

  const needed = {title: t('scans.camera.needed'), message: t('scans.camera.why')};
  const obstacles: Record<string, Obstacle | undefined> = {
    askable: {...needed, action: {label: t('scans.camera.allow'), onPress: request}},
    blocked: {
      ...needed,
      action: openSettings && {label: t('common.photos.openSettings'), onPress: openSettings},
    },
    no_camera: {title: t('scans.camera.missing'), message: t('scans.camera.typeInstead')},
    stopped: {
      title: t('scans.camera.stopped'),
      message: t('scans.camera.typeInstead'),
      action: {label: t('common.retry'), onPress: () => setStopped(false)},
    },
  };
  const shown = state === 'granted' && stopped ? 'stopped' : state;
  const obstacle = obstacles[shown];

  return (
    <View className="min-h-32 grow justify-center overflow-hidden rounded-xl bg-night">
      {obstacle && <Explanation {...obstacle} brief={brief} />}
      {shown === 'granted' && (
        <LiveView
          active={inFront}
          hasTorch={hasTorch}
          brief={brief}
          onRead={onRead}
          onError={() => setStopped(true)}
        />
      )}
    </View>
  );
}
