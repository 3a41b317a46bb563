import type {Place} from '@carpool/core';
import {invalid} from '../../platform/http/errors';
import type {Services} from '../../platform/services';

/** The place with this id, or a 422 on the field that gave it. */
export function knownPlace({geography}: Services, id: string, field: string): Place {
  const place = geography.place(id);
  if (!place) throw invalid({[field]: "We don't know that place. Choose one from the list."});
  return place;
}
