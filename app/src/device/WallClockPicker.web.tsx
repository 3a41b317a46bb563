import {useState, type CSSProperties} from 'react';
import {useTheme} from '../theme';
import {fontStack, textSize} from '../theme/fontUnits';
import {pickerField, pickerText} from './pickerField';
import type {WallClockPickerProps} from './types';

export function WallClockPicker(props: WallClockPickerProps) {
  const {mode, value, min, max, onChange, onInvalid, label} = props;
  // Typing passes through empty and out-of-range values, which the caller must never be given.
  const [draft, setDraft] = useState<string | null>(null);
  const [focused, setFocused] = useState(false);
  const {colors, dark} = useTheme();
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
        else onInvalid?.();
      }}
      onFocus={() => setFocused(true)}
      onBlur={() => {
        setFocused(false);
        if (!onInvalid) setDraft(null);
      }}
      style={{
        ...field,
        colorScheme: dark ? 'dark' : 'light',
        color: colors.text,
        backgroundColor: colors.card,
        borderColor: focused ? colors.brand : colors.borderStrong,
        boxShadow: focused ? `0 0 0 1px ${colors.brand}` : undefined,
      }}
    />
  );
}

const field: CSSProperties = {
  ...pickerField,
  fontFamily: fontStack(pickerText.fontFamily),
  fontSize: textSize(pickerText.fontSize),
  boxSizing: 'border-box',
  width: '100%',
  borderStyle: 'solid',
};
