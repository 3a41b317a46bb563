import {placeName, type Place} from '@carpool/core';
import {View} from 'react-native';
import {Field, ToggleRow} from '../../components';
import {WallClockPicker} from '../../device/WallClockPicker';
import {t} from '../../i18n';
import {space} from '../../theme';

interface Props {
  dest: Place;
  /** HH:mm */
  value: string | undefined;
  onChange: (time: string | undefined) => void;
}

const FIRST_OFFERED = '17:00';

export function ArriveBy({dest, value, onChange}: Props) {
  const label = t('find.filters.arriveByTime');
  return (
    <View>
      <ToggleRow
        label={t('find.filters.arriveBy')}
        detail={t('find.filters.arriveByHelp')}
        value={value !== undefined}
        onChange={on => onChange(on ? FIRST_OFFERED : undefined)}
      />
      {value !== undefined && (
        <View style={{paddingBottom: space.md}}>
          <Field label={label} hint={t('find.filters.arriveByHint', {place: placeName(dest)})}>
            <WallClockPicker mode="time" label={label} value={value} onChange={onChange} />
          </Field>
        </View>
      )}
    </View>
  );
}
