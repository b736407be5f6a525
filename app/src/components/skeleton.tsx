import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Platform, View} from 'react-native';
import {Card} from './card';

/** Pulsing rows that hold the place of what is loading. */
export function Skeleton({rows = 5}: {rows?: number}) {
  const {t} = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {toValue, duration: 700, useNativeDriver: Platform.OS !== 'web'});
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={{opacity}}>
      <View className="gap-3">
        {Array.from({length: rows}, (_, row) => (
          <Card key={row} flush className="flex-row items-center gap-3 p-3">
            <View className="h-11 w-11 rounded-md bg-track" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-3/5 rounded-full bg-track" />
              <View className="h-3 w-2/5 rounded-full bg-track" />
            </View>
          </Card>
        ))}
      </View>
    </Animated.View>
  );
}
