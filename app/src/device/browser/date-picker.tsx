import {useRef} from 'react';
import {View} from 'react-native';
import type {DatePickerProps} from '../device';

/** The browser hangs its calendar from an unseen date input that lies over the control. */
export function DatePicker({value = '', min, max, onChange, children}: DatePickerProps) {
  const input = useRef<HTMLInputElement>(null);
  return (
    <View>
      {children(() => input.current?.showPicker())}
      <input
        ref={input}
        type="date"
        aria-hidden
        tabIndex={-1}
        className="pointer-events-none absolute inset-0 opacity-0"
        value={value}
        min={min}
        max={max}
        onChange={({target}) => target.value && target.validity.valid && onChange(target.value)}
      />
    </View>
  );
}
