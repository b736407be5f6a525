import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Sheet} from '../../components';
import {useTheme} from '../../theme';
import {today, toDay} from '../../utils/dates';
import type {DatePickerProps} from '../device';

// The pickers work in the phone's time zone, where `new Date(day)` could be the day before.
const toDate = (day: string) => moment(day).toDate();

const boundsOf = ({min, max}: DatePickerProps) => ({
  minimumDate: min ? toDate(min) : undefined,
  maximumDate: max ? moment(max).endOf('day').toDate() : undefined,
});

/** The day to open on, which must be one that may be chosen. */
function openingDay({value, min, max}: DatePickerProps) {
  const day = value || today();
  if (min && day < min) {
    return min;
  }
  return max && day > max ? max : day;
}

export function AndroidDatePicker(props: DatePickerProps) {
  return props.children(() =>
    DateTimePickerAndroid.open({
      ...boundsOf(props),
      value: toDate(openingDay(props)),
      onValueChange: (_event, date) => props.onChange(toDay(date.getTime())),
    }),
  );
}

/** iOS has a calendar but no dialog for it. */
export function IosDatePicker(props: DatePickerProps) {
  const {t, i18n} = useTranslation();
  const {colors, dark} = useTheme();
  const [marked, setMarked] = useState<string>();
  const close = () => setMarked(undefined);
  const choose = (day: string) => {
    close();
    props.onChange(day);
  };
  return (
    <>
      {props.children(() => setMarked(openingDay(props)))}
      {!!marked && (
        <Sheet
          title={t('common.choose')}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={() => choose(marked)} />}>
          <View className="items-center">
            <DateTimePicker
              {...boundsOf(props)}
              display="inline"
              value={toDate(marked)}
              locale={`${i18n.language}-IN`}
              themeVariant={dark ? 'dark' : 'light'}
              accentColor={colors.accent}
              onValueChange={(_event, date) => setMarked(toDay(date.getTime()))}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
