import type {Profile} from '@carpool/core';
import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {toApiError} from '../../api';
import {useGetOlderReviewsInfiniteQuery} from '../../api/people';
import {Banner, Button, Card} from '../../components';
import {ReviewBody} from '../../components/person/ReviewBody';
import {t} from '../../i18n';

export function ReviewList({profile}: {profile: Profile}) {
  const [wantsOlder, setWantsOlder] = useState(false);
  const {id: userId, nextCursor: after} = profile;
  const older = useGetOlderReviewsInfiniteQuery(wantsOlder && after ? {userId, after} : skipToken);
  const pages = [profile, ...(older.currentData?.pages ?? [])];
  const reviews = pages.flatMap(page => page.reviews);

  function showMore() {
    if (!wantsOlder) setWantsOlder(true);
    else void (older.currentData ? older.fetchNextPage() : older.refetch());
  }

  return (
    <>
      <Card divided>
        {reviews.map(review => (
          <ReviewBody key={review.id} review={review} />
        ))}
      </Card>
      {older.isError && <Banner tone="danger" message={toApiError(older.error).message} />}
      {Boolean(pages.at(-1)?.nextCursor) && (
        <Button
          compact
          variant="outline"
          label={t('profile.person.moreReviews')}
          loading={older.isFetching}
          onPress={showMore}
        />
      )}
    </>
  );
}
