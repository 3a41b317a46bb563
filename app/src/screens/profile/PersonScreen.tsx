import {firstName, type Profile} from '@carpool/core';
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
  Text,
} from '../../components';
import {FactList, TagList} from '../../components/person/FactList';
import {cancellations, memberSince, personTags, sharedTags} from '../../components/person/facts';
import {VerifiedBadge} from '../../components/person/VerifiedBadge';
import {Section} from '../../components/basics/Section';
import {useMe} from '../../hooks';
import {t} from '../../i18n';
import {useAppNavigation, type ScreenProps} from '../../routes/params';
import {BlockButton} from '../safety/BlockButton';
import {ProfileHeader} from './ProfileHeader';
import {RatingBreakdown} from './RatingBreakdown';
import {ReviewList} from './ReviewList';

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
        <ReviewList profile={profile} />
      </Section>
    </>
  );
}

function SafetyActions({profile}: {profile: Profile}) {
  const navigation = useAppNavigation();
  return (
    <Stack gap="none">
      <Button
        compact
        variant="danger-text"
        icon="flag-outline"
        label={t('profile.person.report', {name: firstName(profile.name)})}
        onPress={() => navigation.navigate('Report', {userId: profile.id})}
      />
      <BlockButton person={profile} />
    </Stack>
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
                  {profile.bio !== '' && <Text>{profile.bio}</Text>}
                  <FactList facts={[memberSince(profile), ...cancellations(profile)]} />
                </Stack>
                <VerifiedBadge school={profile.school} />
              </Card>
            </Section>
            <Ratings profile={profile} />
            {!isMine && <SafetyActions profile={profile} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
