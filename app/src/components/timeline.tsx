import {View} from 'react-native';
import {Icon} from './icon';
import {Text} from './text';

const marks = {
  done: {name: 'check-circle', tone: 'success'},
  waiting: {name: 'circle-outline', tone: 'muted'},
  stopped: {name: 'close-circle', tone: 'danger'},
} as const;

export interface TimelineStep {
  label: string;
  state: keyof typeof marks;
  time?: string;
  note?: string | null;
}

export function Timeline({steps}: {steps: readonly TimelineStep[]}) {
  return (
    <View role="list">
      {steps.map(({label, state, time, note}, place) => {
        const last = place === steps.length - 1;
        return (
          <View key={place} accessible role="listitem" className="flex-row gap-3">
            <View className="items-center">
              <Icon size={24} {...marks[state]} />
              {!last && <View className="w-0.5 flex-1 bg-track" />}
            </View>
            <View className={`flex-1 ${last ? '' : 'pb-3'}`}>
              <View className="min-h-6 flex-row items-center gap-2">
                <Text
                  variant="strong"
                  tone={state === 'waiting' ? 'muted' : 'ink'}
                  className="flex-1">
                  {label}
                </Text>
                {!!time && <Text variant="caption">{time}</Text>}
              </View>
              {!!note && <Text variant="caption">{note}</Text>}
            </View>
          </View>
        );
      })}
    </View>
  );
}
