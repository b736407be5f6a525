import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components';
import {useWide} from '../../../theme';

interface NumberedRowProps {
  row: number;
  first: boolean;
  children: ReactNode;
}

/** A line of a card that speaks of one row of the file. */
export function NumberedRow({row, first, children}: NumberedRowProps) {
  const {t} = useTranslation();
  const layout = useWide() ? 'flex-row items-baseline' : '';
  return (
    <View role="listitem" className={`px-4 py-3 ${layout} ${first ? '' : 'border-t border-line'}`}>
      <Text variant="label" className="min-w-24">
        {t('imports.row', {row})}
      </Text>
      <View className="shrink grow">{children}</View>
    </View>
  );
}
