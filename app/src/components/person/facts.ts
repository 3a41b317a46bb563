import {
  formatRating,
  YEARS,
  type Average,
  type Person,
  type PersonCard,
  type Role,
  type TripSummary,
} from '@carpool/core';
import moment from 'moment';
import {t} from '../../i18n';
import type {Tone} from '../../theme';
import type {IconName} from '../basics/Icon';

export interface Fact {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export type CarLook = Pick<TripSummary['car'], 'color' | 'model'>;

/** Takes YYYY-MM. */
export const formatMonth = (month: string) => moment.utc(month, 'YYYY-MM').format('MMMM YYYY');

export const yearLabel = ({year}: Pick<Person, 'year'>) => t(`profile.years.${year}`);

export const yearOptions = () => YEARS.map(year => ({value: year, label: yearLabel({year})}));

export const studyLine = (person: Person) => `${yearLabel(person)} · ${person.school}`;

export const countRatings = (count: number) => t('profile.card.ratings', {count});

/** An average, and what it rests on in words. */
export interface ShownRating {
  average: number;
  basis: string;
}

export const overallRating = ({ratingAvg, ratingCount}: Average): ShownRating | null =>
  ratingAvg === null ? null : {average: ratingAvg, basis: countRatings(ratingCount)};

/** Stars earned as a passenger say nothing about someone's driving, so a driver's leave them out. */
export function ratingAs(role: Role, person: Person): ShownRating | null {
  if (role === 'rider') return overallRating(person);
  const {driverRatingAvg: average, driverRaters: count} = person;
  return average ? {average, basis: t('profile.card.raters', {count})} : null;
}

export const isDeleted = (person: Person | PersonCard) => 'isDeleted' in person && person.isDeleted;

/** The tags that every card carries, whoever is looking. */
export const personTags = (person: Person): Fact[] =>
  person.isSample ? [{label: t('profile.card.sample')}] : [];

/** What the viewer has in common with someone else. */
export function sharedTags(person: PersonCard, viewer: Person): Fact[] {
  const tags: Fact[] = [];
  if (person.id === viewer.id) return tags;
  if (person.schoolId === viewer.schoolId) {
    tags.push({label: t('profile.card.yourSchool'), tone: 'info', icon: 'school-outline'});
  }
  if (person.rodeTogether) {
    tags.push({label: t('profile.card.rodeTogether'), tone: 'success', icon: 'handshake-outline'});
  }
  return tags;
}

export const memberSince = (person: PersonCard): Fact => ({
  icon: 'calendar-account-outline',
  label: t('profile.card.memberSince', {month: formatMonth(person.memberSince)}),
});

const mark = (label: string, icon: IconName): Fact => ({label, icon, tone: 'warning'});

/** A clean record is claimed only for someone who has driven, since otherwise it is unearned. */
export function drivingRecord({cancelledTrips, missedTrips, ridesAsDriver}: PersonCard): Fact[] {
  const marks: Fact[] = [];
  if (missedTrips > 0) {
    marks.push(mark(t('profile.card.missedTrips', {count: missedTrips}), 'account-clock-outline'));
  }
  if (cancelledTrips > 0) {
    marks.push(
      mark(t('profile.card.cancelled', {count: cancelledTrips}), 'calendar-remove-outline'),
    );
  }
  if (marks.length > 0 || ridesAsDriver === 0) return marks;
  return [{label: t('profile.card.clean'), icon: 'calendar-check-outline'}];
}

export const ridingRecord = ({missedRides: count}: PersonCard): Fact[] =>
  count > 0 ? [mark(t('profile.card.missedRides', {count}), 'account-clock-outline')] : [];

export function trackRecord(person: PersonCard, role: Role, car?: CarLook): Fact[] {
  const facts: Fact[] =
    role === 'driver'
      ? [
          {icon: 'steering', label: t('profile.card.driven', {count: person.ridesAsDriver})},
          ...drivingRecord(person),
        ]
      : [
          {icon: 'seat-passenger', label: t('profile.card.ridden', {count: person.ridesAsRider})},
          ...ridingRecord(person),
        ];
  facts.push(memberSince(person));
  if (car?.model) {
    facts.push({icon: 'car-outline', label: t('drive.car.name', car)});
  }
  return facts;
}

const describeRating = (rating: ShownRating | null, whenNone: string) =>
  rating
    ? t('profile.card.spokenRating', {average: formatRating(rating.average), basis: rating.basis})
    : whenNone;

/** The compact card as one sentence. A ride card with its own label should include it. */
export function describePerson(person: Person, role: Role): string {
  if (isDeleted(person)) return `${person.name}, ${t('profile.card.deleted')}`;
  return [
    person.name,
    t('profile.card.spokenStudy', {year: yearLabel(person), school: person.school}),
    describeRating(ratingAs(role, person), t(`profile.card.new.${role}`)),
    ...personTags(person).map(({label}) => label),
  ].join(', ');
}
