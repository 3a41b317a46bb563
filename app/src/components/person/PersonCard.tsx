import type {Person, PersonCard as FullPerson, Role} from '@carpool/core';
import {View} from 'react-native';
import {useMe} from '../../hooks/useMe';
import {t} from '../../i18n';
import {useAppNavigation} from '../../routes/params';
import {makeStyles} from '../../theme';
import {Card} from '../basics/Card';
import {Divider} from '../basics/layout';
import {Touchable} from '../basics/Touchable';
import {FactList, TagList} from './FactList';
import {describePerson, personTags, sharedTags, trackRecord, type CarLook} from './facts';
import {PersonRow} from './PersonRow';
import {ReviewBody} from './ReviewBody';
import {VerifiedBadge} from './VerifiedBadge';

export {describePerson};

interface CompactProps {
  person: Person;
  role: Role;
  /** Leave it out inside a card that is itself a button, and give that card `describePerson`. */
  onPress?: () => void;
}

interface FullProps {
  person: FullPerson;
  role: Role;
  car?: CarLook;
}

/** Name, year, university and rating, for inside another card. */
export function CompactPersonCard({person, role, onPress}: CompactProps) {
  const sentence = describePerson(person, role);
  const row = (
    <PersonRow person={person} role={role} tags={personTags(person)} chevron={!!onPress} />
  );
  return onPress ? (
    <Touchable testID="person-card" label={sentence} onPress={() => onPress()}>
      {row}
    </Touchable>
  ) : (
    <View testID="person-card" accessible role="group" aria-label={sentence}>
      {row}
    </View>
  );
}

/** Who someone is, wherever a seat can be chosen. It opens their profile. */
export function PersonCard({person, role, car}: FullProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const shared = sharedTags(person, useMe());
  const record = trackRecord(person, role, car);
  const review = person.latestReview;
  const open = () => navigation.navigate('Person', {userId: person.id});
  if (person.isDeleted) {
    return (
      <Card>
        <CompactPersonCard person={person} role={role} onPress={open} />
      </Card>
    );
  }
  const sentence = [
    describePerson(person, role),
    ...[...shared, ...record].map(({label}) => label),
    ...(review?.comment ? [t('profile.card.spokenReview', {comment: review.comment})] : []),
  ].join(', ');

  return (
    <Card padded={false} testID="person-card">
      <Touchable
        label={sentence}
        accessibilityHint={t('profile.card.opensProfile')}
        onPress={open}
        style={styles.body}>
        <PersonRow person={person} role={role} large chevron />
        <TagList tags={[...personTags(person), ...shared]} />
        <FactList facts={record} />
        {review && (
          <View style={styles.review}>
            <ReviewBody review={review} maxLines={3} />
          </View>
        )}
      </Touchable>
      <Divider />
      <VerifiedBadge school={person.school} style={styles.badge} />
    </Card>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  body: {gap: space.md, padding: space.lg},
  review: {padding: space.md, borderRadius: radius.control, backgroundColor: colors.fill},
  badge: {paddingHorizontal: space.lg},
}));
