import {chosenStops, optionalStops, type RouteStop, type StopChoices} from '@carpool/core';
import {useState} from 'react';
import {Button, Card, Divider, MenuRow, Sheet, Stack, Text, ToggleRow} from '../../../components';
import {placeLabel} from '../../../format/places';
import {formatDuration} from '../../../format/time';
import {t} from '../../../i18n';
import {stopNames} from '../describe';

interface Props {
  offered: RouteStop[];
  bookedIds: string[];
  value: StopChoices;
  onChange: (changes: Partial<StopChoices>) => void;
}

export function StopToggles({offered, bookedIds, value, onChange}: Props) {
  const {stopsOnTheWay, skippedStopIds} = value;
  const [choosing, setChoosing] = useState(false);
  const optional = optionalStops(offered);
  if (optional.length === 0) return null;
  const kept = chosenStops(offered, value).slice(1, -1);
  const isBooked = ({place}: RouteStop) => bookedIds.includes(place.id);
  const keep = (id: string, on: boolean) =>
    onChange({
      skippedStopIds: on ? skippedStopIds.filter(other => other !== id) : [...skippedStopIds, id],
    });
  const close = () => setChoosing(false);

  return (
    <Card padded={false}>
      <ToggleRow
        inset
        label={t('drive.route.stopsOnTheWay')}
        detail={t(stopsOnTheWay ? 'drive.route.stopsOn' : 'drive.route.stopsOff')}
        value={stopsOnTheWay}
        disabled={optional.some(isBooked)}
        onChange={on => onChange({stopsOnTheWay: on})}
      />
      {stopsOnTheWay && <Divider />}
      {stopsOnTheWay && (
        <MenuRow
          label={t('drive.route.stops', {count: kept.length})}
          detail={stopNames(kept)}
          onPress={() => setChoosing(true)}
        />
      )}
      <Sheet
        pinFooter
        visible={choosing}
        title={t('drive.route.stopsTitle')}
        onClose={close}
        footer={<Button label={t('common.done')} onPress={close} />}>
        <Text color="muted">{t('drive.route.stopsHelp')}</Text>
        <Stack gap="none">
          {optional.map(stop => (
            <ToggleRow
              key={stop.place.id}
              label={placeLabel(stop.place)}
              detail={
                isBooked(stop)
                  ? t('drive.route.bookedStop')
                  : t('drive.route.after', {time: formatDuration(stop.minutes)})
              }
              value={kept.includes(stop)}
              disabled={isBooked(stop)}
              onChange={on => keep(stop.place.id, on)}
            />
          ))}
        </Stack>
      </Sheet>
    </Card>
  );
}
