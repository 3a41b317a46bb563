import {roundMinutes, type Directions, type Place} from '@carpool/core';
import {Chip, ChipRow} from '../../../components';
import {formatDuration} from '../../../format/time';
import {t} from '../../../i18n';

interface Props {
  usual: Directions;
  vias: Place[];
  onChange: (vias: Place[]) => void;
}

const idsOf = (places: Place[]) => places.map(({id}) => id).join();

const delay = (minutes: number) =>
  minutes > 0
    ? t('drive.route.slower', {time: formatDuration(minutes)})
    : t('drive.route.sameTime');

/** The usual road and its alternatives, each named by a town and a highway. */
export function RoadChips({usual, vias, onChange}: Props) {
  if (usual.alternatives.length === 0) return null;
  const roads = [
    {
      ...usual,
      vias: [],
      label: t('drive.route.usualRoad'),
      time: formatDuration(roundMinutes(usual.minutes)),
    },
    ...usual.alternatives.map(road => ({
      ...road,
      label: t('drive.route.viaTown', {town: road.vias.map(({name}) => name).join(', ')}),
      time: delay(road.minutes - usual.minutes),
    })),
  ];
  return (
    <ChipRow>
      {roads.map(road => (
        <Chip
          key={idsOf(road.vias)}
          label={road.label}
          detail={[road.via, road.time].filter(Boolean).join(' · ')}
          selected={idsOf(road.vias) === idsOf(vias)}
          onPress={() => onChange(road.vias)}
        />
      ))}
    </ChipRow>
  );
}
