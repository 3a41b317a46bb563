import type {Place} from '@carpool/core';
import type {Point} from '../roads/distance';
import type {PlaceRecord} from './listing';
import {PackedStrings, packStrings} from './packed-strings';

/** A column with few different values, each of which is written once. */
interface CodedColumn {
  values: string[];
  codes: number[];
}

/** Places by column. Strings are packed. */
export interface TableFile {
  ids: string;
  names: string;
  shortNames: string;
  kinds: CodedColumn;
  states: CodedColumn;
  counties: CodedColumn;
  timeZones: CodedColumn;
  lats: number[];
  lngs: number[];
  sizes: number[];
  namesakes: number[];
}

function encode(column: string[]): CodedColumn {
  const codes = new Map([...new Set(column)].map((value, code) => [value, code]));
  return {values: [...codes.keys()], codes: column.map(value => codes.get(value)!)};
}

function decoder<Value extends string>({values, codes}: CodedColumn) {
  const compact = new Uint16Array(codes);
  return (at: number) => values[compact[at]!] as Value;
}

export function packTable(records: readonly PlaceRecord[]): TableFile {
  const places = records.map(({place}) => place);
  return {
    ids: packStrings(places.map(({id}) => id)),
    names: packStrings(places.map(({name}) => name)),
    shortNames: packStrings(places.map(({shortName = ''}) => shortName)),
    kinds: encode(places.map(({kind}) => kind)),
    states: encode(places.map(({state}) => state)),
    counties: encode(records.map(({county = ''}) => county)),
    timeZones: encode(places.map(({timeZone}) => timeZone)),
    lats: places.map(({lat}) => lat),
    lngs: places.map(({lng}) => lng),
    sizes: records.map(({size}) => size),
    namesakes: places.map(({hasNamesake}) => Number(hasNamesake ?? false)),
  };
}

/** Places by position. Most are never asked for, so an object is made only for one that is. */
export class PlaceTable {
  readonly count: number;
  readonly ids: PackedStrings;
  readonly sizes: Uint32Array;
  readonly kindAt: (at: number) => Place['kind'];
  readonly stateAt: (at: number) => string;
  /** Empty for campuses and airports. */
  readonly countyAt: (at: number) => string;
  private readonly timeZoneAt: (at: number) => string;
  private readonly names: PackedStrings;
  private readonly shortNames: PackedStrings;
  private readonly lats: Float64Array;
  private readonly lngs: Float64Array;
  private readonly namesakes: Uint8Array;

  constructor(file: TableFile) {
    this.ids = new PackedStrings(file.ids);
    this.count = this.ids.count;
    this.sizes = new Uint32Array(file.sizes);
    this.kindAt = decoder(file.kinds);
    this.stateAt = decoder(file.states);
    this.countyAt = decoder(file.counties);
    this.timeZoneAt = decoder(file.timeZones);
    this.names = new PackedStrings(file.names);
    this.shortNames = new PackedStrings(file.shortNames);
    this.lats = new Float64Array(file.lats);
    this.lngs = new Float64Array(file.lngs);
    this.namesakes = new Uint8Array(file.namesakes);
  }

  readonly pointAt = (at: number): Point => ({lat: this.lats[at]!, lng: this.lngs[at]!});

  placeAt(at: number): Place {
    const place: Place = {
      id: this.ids.get(at),
      name: this.names.get(at),
      state: this.stateAt(at),
      kind: this.kindAt(at),
      lat: this.lats[at]!,
      lng: this.lngs[at]!,
      timeZone: this.timeZoneAt(at),
    };
    if (this.shortNames.lengthOf(at) > 0) place.shortName = this.shortNames.get(at);
    if (this.namesakes[at]) place.hasNamesake = true;
    return place;
  }
}
