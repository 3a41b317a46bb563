import type {Person, Role} from '@carpool/core';
import {t} from '../../i18n';
import {useLargeText} from '../../theme';
import {Avatar} from './Avatar';
import {Icon} from '../basics/Icon';
import {Row, Stack} from '../basics/layout';
import {Tag} from '../basics/Tag';
import {Text} from '../basics/Text';
import {isDeleted, ratingAs, studyLine, type Fact} from './facts';
import {RatingLine} from './RatingLine';

interface Props {
  person: Person;
  role: Role;
  /** Set beside the rating. */
  tags?: Fact[];
  large?: boolean;
  chevron?: boolean;
}

/** A longer name is set smaller, so that its words stay whole on a narrow phone. */
const ROOMY_NAME = 24;

/** Name, year, university and rating. They wrap rather than shorten, so none is ever lost. */
export function PersonRow({person, role, tags = [], large, chevron}: Props) {
  const stacked = useLargeText();
  const deleted = isDeleted(person);
  const words = (
    <Stack grow={!stacked} gap="xxs">
      <Text
        variant={large && person.name.length <= ROOMY_NAME ? 'heading' : 'name'}
        weight={800}
        align="left">
        {person.name}
      </Text>
      <Text variant="meta" align="left">
        {deleted ? t('profile.card.deleted') : studyLine(person)}
      </Text>
      {!deleted && (
        <Row wrap style={{rowGap: 4}}>
          <RatingLine rating={ratingAs(role, person)} whenNone={t(`profile.card.new.${role}`)} />
          {tags.map(tag => (
            <Tag key={tag.label} {...tag} />
          ))}
        </Row>
      )}
    </Stack>
  );
  return (
    <Stack gap="sm">
      <Row gap="md" justify="space-between">
        <Avatar
          name={deleted ? '' : person.name}
          photoUrl={person.photoUrl}
          size={large ? 56 : 40}
        />
        {!stacked && words}
        {chevron && <Icon name="chevron-right" color="muted" />}
      </Row>
      {stacked && words}
    </Stack>
  );
}
