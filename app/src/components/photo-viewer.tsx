import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../theme';
import {Button, IconButton} from './button';
import {keyboardScrolling} from './keyboard-scrolling';
import {Overlay} from './overlay';
import {Picture, type PictureSource} from './picture';
import {Text} from './text';

const ZOOM = 2.5;

interface PhotoViewerProps {
  source: PictureSource;
  label: string;
  onClose(): void;
}

export function PhotoViewer({source, label, onClose}: PhotoViewerProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  const [zoomed, setZoomed] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(1);
  const shownWidth = Math.min(width, height * aspectRatio) * (zoomed ? ZOOM : 1);

  return (
    <Overlay label={label} onClose={onClose}>
      <View className="flex-1 items-center justify-center gap-3 bg-night">
        {state === 'loading' && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            size="large"
            color={colors['on-brand']}
          />
        )}
        {state === 'failed' ? (
          <>
            <Text tone="on-brand">{t('common.states.failed')}</Text>
            <Button label={t('common.retry')} onPress={() => setState('loading')} />
          </>
        ) : (
          <ScrollView className="absolute inset-0" contentContainerClassName="grow">
            <ScrollView
              horizontal
              tabIndex={keyboardScrolling}
              contentContainerClassName="grow items-center justify-center">
              <View style={{width: shownWidth, aspectRatio}}>
                <Picture
                  source={source}
                  label={label}
                  contentFit="contain"
                  onError={() => setState('failed')}
                  onLoad={({source: loaded}) => {
                    setAspectRatio(loaded.width / loaded.height);
                    setState('shown');
                  }}
                />
              </View>
            </ScrollView>
          </ScrollView>
        )}
        <View
          className="absolute inset-x-0 top-0 flex-row items-center bg-scrim pb-2"
          style={{
            paddingTop: insets.top + 8,
            paddingLeft: insets.left + 16,
            paddingRight: insets.right + 8,
          }}>
          <Text variant="strong" tone="on-brand" numberOfLines={1} className="flex-1">
            {label}
          </Text>
          <IconButton
            icon={zoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            tone="on-brand"
            label={t(zoomed ? 'common.photos.zoomOut' : 'common.photos.zoomIn')}
            onPress={() => setZoomed(!zoomed)}
          />
          <IconButton icon="close" tone="on-brand" label={t('common.close')} onPress={onClose} />
        </View>
      </View>
    </Overlay>
  );
}
