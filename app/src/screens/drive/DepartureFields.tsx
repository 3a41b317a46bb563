import {instantsAt, type Place} from '@carpool/core';
import moment from 'moment-timezone';
import {Chip, Field, FieldError, Row, Stack, Text} from '../../components';
import {DayField} from '../../components/forms/DayField';
import {WallClockPicker} from '../../device/WallClockPicker';
import {formatClockTime, today} from '../../format/time';
import {t} from '../../i18n';
import type {Departure} from '../../store/tripDraft';
import {useFontScale} from '../../theme';

interface Props {
  origin: Place;
  value: Departure;
  onChange: (departure: Departure) => void;
  error?: string;
  /** Today, unless this is later. */
  earliestDay?: string | null;
}

export function DepartureFields({origin, value, onChange, error, earliestDay}: Props) {
  const fontScale = useFontScale();
  const atLeast = (width: number) => ({flexGrow: 1, flexShrink: 1, flexBasis: width * fontScale});
  const {timeZone} = origin;
  const instants = instantsAt(value.day || today(timeZone), value.time, timeZone);
  const zoneAt = (instant?: Date) => moment(instant).tz(timeZone).format('z');
  const time = formatClockTime(value.time);

  return (
    <Stack gap="sm">
      <Row wrap gap="md" align="flex-start">
        <Stack style={atLeast(184)}>
          <DayField
            label={t('drive.when.day')}
            value={value.day}
            min={earliestDay && earliestDay > today(timeZone) ? earliestDay : today(timeZone)}
            onChange={day => onChange({...value, day, occurrence: null})}
          />
        </Stack>
        <Stack style={atLeast(146)}>
          <Field label={t('drive.when.time')}>
            <WallClockPicker
              mode="time"
              label={t('drive.when.time')}
              value={value.time}
              onChange={chosen => onChange({...value, time: chosen, occurrence: null})}
            />
          </Field>
        </Stack>
      </Row>
      {instants.length > 1 && (
        <Stack gap="sm" role="radiogroup" aria-label={t('drive.when.repeated', {time})}>
          <Text>{t('drive.when.repeated', {time})}</Text>
          <Row wrap>
            {instants.map((instant, occurrence) => (
              <Chip
                key={occurrence}
                label={`${t(occurrence ? 'drive.when.second' : 'drive.when.first', {time})} ${zoneAt(instant)}`}
                detail={t(occurrence ? 'drive.when.afterChange' : 'drive.when.beforeChange')}
                selected={value.occurrence === occurrence}
                onPress={() => onChange({...value, occurrence})}
              />
            ))}
          </Row>
        </Stack>
      )}
      <FieldError>{error}</FieldError>
      {!error && instants.length === 1 && (
        <Text variant="meta">{t('drive.when.zone', {zone: zoneAt(instants[0])})}</Text>
      )}
    </Stack>
  );
}
