import {useState, type CSSProperties} from 'react';
import {fontStack, textSize} from '../theme/fontUnits';
import {pickerField, pickerText} from './pickerField';
import type {WallClockPickerProps} from './types';

export function WallClockPicker(props: WallClockPickerProps) {
  const {mode, value, min, max, onChange, label, dark} = props;
  // Typing passes through empty and out-of-range values, which the caller must never be given.
  const [draft, setDraft] = useState<string | null>(null);
  return (
    <input
      type={mode}
      aria-label={label}
      required
      min={min}
      max={mode === 'date' ? (max ?? '9999-12-31') : undefined}
      value={draft ?? value}
      onChange={({target}) => {
        setDraft(target.validity.valid ? null : target.value);
        if (target.validity.valid) onChange(target.value);
      }}
      onBlur={() => setDraft(null)}
      style={{...field, colorScheme: dark ? 'dark' : 'light'}}
    />
  );
}

const field: CSSProperties = {
  ...pickerField,
  fontFamily: fontStack(pickerText.fontFamily),
  fontSize: textSize(pickerText.fontSize),
  boxSizing: 'border-box',
  width: '100%',
  color: 'CanvasText',
  backgroundColor: 'transparent',
  borderStyle: 'solid',
  borderColor: 'color-mix(in srgb, CanvasText 42%, transparent)',
};
