import moment from 'moment-timezone';
import {Text} from '../../components';
import {formatDay} from '../../format/time';
import {useRedrawAtMidnight} from '../../hooks';
import {useTheme} from '../../theme';

export function DayHeading({at}: {at: Date | number}) {
  useRedrawAtMidnight();
  const {space} = useTheme();
  return (
    <Text variant="label" align="center" style={{paddingVertical: space.md}}>
      {formatDay(moment(at).format('YYYY-MM-DD'))}
    </Text>
  );
}
