import type {Profile, Reviews} from '@carpool/core';
import type {Db} from '../../../platform/db/database';
import {notFound} from '../../../platform/http/errors';
import {listReviews} from './reviews';
import {summarizeRatings} from './rating-summary';
import type {Services} from '../../../platform/services';
import {loadDriverCard} from './person-cards';
import {hasUpcomingRide} from './edit-profile';

/** A deleted account has no profile. */
const findStudent = (db: Db, userId: string) =>
  db
    .selectFrom('users')
    .select('bio')
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => notFound('student'));

export async function loadProfile(
  services: Services,
  userId: string,
  viewerId: string,
): Promise<Profile> {
  const {db, clock} = services;
  const reader = {id: viewerId, now: clock.now()};
  const [{bio}, card, summary, reviews, nameLocked] = await Promise.all([
    findStudent(db, userId),
    loadDriverCard(services, userId, viewerId),
    summarizeRatings(db, userId, reader),
    listReviews(db, userId, reader),
    userId === viewerId ? hasUpcomingRide(db, userId) : undefined,
  ]);
  if (!card) throw notFound('student');
  const latestReview = card.latestReview ?? reviews.reviews.find(({comment}) => comment) ?? null;
  return {...card, ...summary, ...reviews, latestReview, bio, nameLocked};
}

export async function loadReviews(
  {db, clock}: Services,
  userId: string,
  viewerId: string,
  cursor?: string,
): Promise<Reviews> {
  await findStudent(db, userId);
  return listReviews(db, userId, {id: viewerId, now: clock.now()}, cursor);
}
