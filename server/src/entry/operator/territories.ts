import {stateKey, type TypedSchool} from './school-entry';

/** Postal codes and names of the territories and freely associated states in US lists of colleges. */
const TERRITORY =
  /^(pr|puertorico|gu|guam|vi|(us)?virginislands|as|americansamoa|mp|northernmariana(s|islands)|fm|(federatedstatesof)?micronesia|mh|marshallislands|pw|palau)$/;

/** Carpool has no towns, roads or time zones there, so its students could not share a ride. */
export const isInTerritory = ({cells: {state = ''}}: TypedSchool): boolean =>
  TERRITORY.test(stateKey(state));
