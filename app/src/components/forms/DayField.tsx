import {addDays} from '@carpool/core';
import moment from 'moment-timezone';
import {useState} from 'react';
import {WallClockPicker} from '../../device/WallClockPicker';
import {formatCalendarDay, formatDay, today} from '../../format/time';
import {useRedrawAtMidnight} from '../../hooks/useRedrawAtMidnight';
import {t} from '../../i18n';
import {Button} from '../buttons/Button';
import {Chip, ChipRow} from '../buttons/Chip';
import {Field, type FieldProps} from './Field';
import {PickerField} from './PickerField';
import {Sheet} from '../dialogs/Sheet';

interface DayChoice {
  /** YYYY-MM-DD, or empty while none is chosen. */
  value: string | null | undefined;
  onChange: (day: string) => void;
  /** The first day on offer. Today unless given. */
  min?: string;
}

const FRIDAY = 5;
const DAYS_AHEAD = 365;

/** Trips are posted up to a year ahead. */
export const lastDayAfter = (first: string) => addDays(first, DAYS_AHEAD);

/** The first two days, then the Friday, Saturday and Sunday that follow: when students travel. */
function quickDays(first: string) {
  const days = Array.from({length: 9}, (_, index) => addDays(first, index));
  return days.filter((day, index) => index < 2 || moment.utc(day).isoWeekday() >= FRIDAY);
}

/** Open for as long as it is mounted. */
function DaySheet({
  title,
  value,
  onChange,
  min = today(),
  onClose,
}: DayChoice & {title: string; onClose: () => void}) {
  const [picked, setPicked] = useState(value && value > min ? value : min);
  const [typed, setTyped] = useState<'valid' | 'invalid' | 'refused'>('valid');
  const max = lastDayAfter(min);
  // The hint turns into the error, so that Done stays where it is.
  const range = t('find.day.range', {first: formatCalendarDay(min), last: formatCalendarDay(max)});
  const choose = (day: string) => {
    onClose();
    onChange(day);
  };
  function done() {
    if (typed === 'valid') return choose(picked);
    setTyped('refused');
    // So that a quick second try isn't taken for a double tap.
    return false;
  }
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={done} />}>
      <ChipRow wrap>
        {quickDays(min).map(day => (
          <Chip
            key={day}
            label={formatDay(day)}
            selected={typed === 'valid' && day === picked}
            onPress={() => choose(day)}
          />
        ))}
      </ChipRow>
      <Field
        label={t('find.day.other')}
        hint={range}
        error={typed === 'refused' ? range : undefined}>
        <WallClockPicker
          mode="date"
          label={t('find.day.other')}
          value={picked}
          min={min}
          max={max}
          onChange={day => {
            setPicked(day);
            setTyped('valid');
          }}
          onInvalid={() => typed === 'valid' && setTyped('invalid')}
        />
      </Field>
    </Sheet>
  );
}

export function DayField({value, onChange, min, ...field}: DayChoice & FieldProps) {
  useRedrawAtMidnight();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        icon="calendar-blank-outline"
        value={value ? formatDay(value) : undefined}
        placeholder={t('find.day.choose')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DaySheet
          title={field.label}
          value={value}
          min={min}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
