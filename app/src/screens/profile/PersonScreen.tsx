import {firstName, FORMER_STUDENT, type Profile} from '@carpool/core';
import {toApiError} from '../../api';
import {useGetProfileQuery} from '../../api/people';
import {
  Button,
  Card,
  EmptyState,
  QueryState,
  Screen,
  Skeleton,
  SkeletonCards,
  Stack,
} from '../../components';
import {FactList, TagList} from '../../components/person/FactList';
import {
  drivingRecord,
  memberSince,
  personTags,
  ridingRecord,
  sharedTags,
} from '../../components/person/facts';
import {FoldedText} from '../../components/person/FoldedText';
import {VerifiedBadge} from '../../components/person/VerifiedBadge';
import {Section} from '../../components/basics/Section';
import {useMe} from '../../hooks';
import {t} from '../../i18n';
import {useAppNavigation, type ScreenProps} from '../../routes/params';
import {BlockButton} from '../safety/BlockButton';
import {ProfileHeader} from './ProfileHeader';
import {RatingBreakdown} from './RatingBreakdown';
import {ReviewList} from './ReviewList';
import {WithheldReviews} from './WithheldReviews';

function Ratings({profile}: {profile: Profile}) {
  if (profile.ratingCount === 0) {
    return (
      <EmptyState
        icon="star-outline"
        title={t('profile.person.noReviews')}
        message={t('profile.person.noReviewsHelp')}
      />
    );
  }
  return (
    <>
      <Section title={t('profile.person.ratings')}>
        <RatingBreakdown profile={profile} />
      </Section>
      <Section title={t('profile.person.reviews')}>
        <WithheldReviews count={profile.withheldReviews} />
        {profile.reviews.length > 0 && <ReviewList profile={profile} />}
      </Section>
    </>
  );
}

function SafetyActions({person}: {person: Pick<Profile, 'id' | 'name'>}) {
  const navigation = useAppNavigation();
  return (
    <Stack gap="none">
      <Button
        compact
        variant="danger-text"
        icon="flag-outline"
        label={t('profile.person.report', {name: firstName(person.name)})}
        onPress={() => navigation.navigate('Report', {userId: person.id})}
      />
      <BlockButton person={person} />
    </Stack>
  );
}

/** Someone who has left can still be reported and blocked, which follows them if they rejoin. */
function DeletedProfile({userId}: {userId: string}) {
  return (
    <Screen title={t('profile.person.title')}>
      <EmptyState
        icon="account-off-outline"
        title={t('profile.person.gone')}
        message={t('profile.person.goneHelp')}
      />
      <SafetyActions person={{id: userId, name: FORMER_STUDENT}} />
    </Screen>
  );
}

const LOADING = (
  <>
    <Skeleton height={110} />
    <SkeletonCards count={2} />
  </>
);

export function PersonScreen({route, navigation}: ScreenProps<'Person'>) {
  const me = useMe();
  const {userId} = route.params;
  const query = useGetProfileQuery(userId);
  const isMine = userId === me.id;
  const edit = {
    icon: 'pencil-outline',
    label: t('profile.menu.edit'),
    onPress: () => navigation.navigate('EditProfile'),
  } as const;
  // A long list of reviews would otherwise bury the way to report someone.
  const flag = {
    icon: 'flag-outline',
    label: t('profile.person.flag'),
    onPress: () => navigation.navigate('Report', {userId}),
  } as const;
  if (query.error && toApiError(query.error).status === 404) {
    return <DeletedProfile userId={userId} />;
  }
  return (
    <Screen
      title={t('profile.person.title')}
      action={isMine ? edit : query.currentData && flag}
      onRefresh={query.refetch}>
      <QueryState query={query} skeleton={LOADING}>
        {profile => (
          <>
            <ProfileHeader person={profile}>
              <TagList centered tags={[...personTags(profile), ...sharedTags(profile, me)]} />
            </ProfileHeader>
            <Section title={t('profile.person.about')}>
              <Card gap="none" style={{paddingBottom: 2}}>
                <Stack>
                  {profile.bio !== '' && <FoldedText>{profile.bio}</FoldedText>}
                  <FactList
                    facts={[
                      memberSince(profile),
                      ...drivingRecord(profile),
                      ...ridingRecord(profile),
                    ]}
                  />
                </Stack>
                <VerifiedBadge school={profile.school} />
              </Card>
            </Section>
            <Ratings profile={profile} />
            {!isMine && <SafetyActions person={profile} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
