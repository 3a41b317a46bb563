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

/** The usual road and its alternatives. Each goes by its highway, unless another shares that. */
export function RoadChips({usual, vias, onChange}: Props) {
  const {alternatives} = usual;
  if (alternatives.length === 0) return null;
  const roads = [
    {
      vias: [],
      label: t('drive.route.usualRoad'),
      details: [usual.via, formatDuration(roundMinutes(usual.minutes))],
    },
    ...alternatives.map(road => {
      const town = road.vias.map(({name}) => name).join(', ');
      const isShared = [usual, ...alternatives].some(it => it !== road && it.via === road.via);
      const [name, other] = road.via && !isShared ? [road.via, town] : [town, road.via];
      return {
        vias: road.vias,
        label: t('drive.route.viaName', {name}),
        details: [other, delay(road.minutes - usual.minutes)],
      };
    }),
  ];
  return (
    <ChipRow>
      {roads.map(road => (
        <Chip
          key={idsOf(road.vias)}
          label={road.label}
          detail={road.details.filter(Boolean).join(' · ')}
          selected={idsOf(road.vias) === idsOf(vias)}
          onPress={() => onChange(road.vias)}
        />
      ))}
    </ChipRow>
  );
}
