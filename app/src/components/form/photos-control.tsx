import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDevice} from '../../context/device.context';
import type {LocalFile, Picked} from '../../device/device';
import {failureText} from '../../i18n';
import {ProgressBar} from '../bars';
import {Button, IconButton} from '../button';
import {Notice} from '../notice';
import {Photo} from '../photo';
import type {PictureSource} from '../picture';
import {Text} from '../text';
import {IconTile} from '../tile';
import type {ControlProps, PhotosField} from './field';
import {asList} from './read-values';
import type {Uploads} from './use-uploads';

const PDF = 'application/pdf';
const icons = {camera: 'camera-outline', gallery: 'image-outline', pdf: 'file-pdf-box'} as const;

interface AttachmentProps {
  source: PictureSource;
  number: number;
  uploads: Uploads;
  onRemove(): void;
}

function Attachment({source, number, uploads, onRemove}: AttachmentProps) {
  const {t} = useTranslation();
  const file = typeof source === 'string' ? undefined : source;
  const upload = file && uploads.stateOf(file);
  const isPdf = file?.type === PDF;
  const name = isPdf ? file.name : t('common.photos.numbered', {number});
  return (
    <View className="flex-row items-center rounded-lg bg-raised p-1.5">
      {isPdf ? (
        <IconTile icon={icons.pdf} size={56} />
      ) : (
        <Photo source={source} size={56} label={name} />
      )}
      <View className="flex-1 gap-1 pl-3">
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        {upload?.status === 'sending' && (
          <ProgressBar label={t('common.photos.uploading')} share={upload.share ?? 0} />
        )}
        {upload?.status === 'failed' && (
          <Text role="alert" variant="caption" tone="danger">
            {failureText(upload.error)}
          </Text>
        )}
      </View>
      {file && upload?.status === 'failed' && (
        <IconButton icon="refresh" label={t('common.retry')} onPress={() => uploads.start(file)} />
      )}
      <IconButton
        icon="trash-can-outline"
        tone="muted"
        label={t('common.removeNamed', {name})}
        onPress={onRemove}
      />
    </View>
  );
}

type PhotosControlProps = ControlProps<PhotosField, PictureSource | PictureSource[]> & {
  uploads: Uploads;
};

export function PhotosControl({field, value, onChange, uploads}: PhotosControlProps) {
  const {t} = useTranslation();
  const {photos, documents, openSettings} = useDevice();
  const [trouble, setTrouble] = useState<'denied' | 'unreadable'>();
  const [picking, setPicking] = useState(false);
  const sources = asList(value);
  const ways = [
    ...photos.sources.map(way => ({way, pick: () => photos.pick(way)})),
    ...(field.pdf && documents ? [{way: 'pdf' as const, pick: () => documents.pick([PDF])}] : []),
  ];

  async function add(pick: () => Promise<Picked<LocalFile>>) {
    setTrouble(undefined);
    setPicking(true);
    const picked = await pick().catch(() => 'unreadable' as const);
    setPicking(false);
    if (picked === 'cancelled') return;
    if (typeof picked === 'string') return setTrouble(picked);
    onChange([...sources, picked]);
    if (!field.hold) uploads.start(picked);
  }

  return (
    <View role="group" aria-label={field.label} className="gap-2">
      {sources.map((source, place) => (
        <Attachment
          key={place}
          source={source}
          number={place + 1}
          uploads={uploads}
          onRemove={() => onChange(sources.filter(other => other !== source))}
        />
      ))}
      {sources.length < (field.max ?? 1) && (
        <View className="flex-row flex-wrap gap-2">
          {ways.map(({way, pick}) => (
            <Button
              key={way}
              variant="tint"
              className="grow"
              icon={icons[way]}
              label={t(`common.photos.${way}`)}
              disabled={picking}
              onPress={() => (uploads.picking.current = add(pick))}
            />
          ))}
        </View>
      )}
      {trouble && (
        <Notice
          tone="warning"
          message={t(`common.photos.${trouble}`)}
          action={
            trouble === 'denied' && openSettings
              ? {label: t('common.photos.openSettings'), onPress: openSettings}
              : undefined
          }
        />
      )}
    </View>
  );
}
