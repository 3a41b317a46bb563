import type {Place} from '@carpool/core';
import type {ReactNode} from 'react';
import {Card, Divider, Icon, RouteTimeline, Row, Text} from '../../components';
import {TagList} from '../../components/person/FactList';
import type {Fact} from '../../components/person/facts';
import {placeLabel, routeLabel, spoken} from '../../format/time';
import {t} from '../../i18n';

export const unreadTag = (): Fact => ({
  label: t('chat.unreadTag'),
  tone: 'danger',
  icon: 'message-text-outline',
});

interface Props {
  when: string;
  from: Place;
  to: Place;
  price: string;
  /** For anything but a fare that is held or paid. */
  mutedPrice?: boolean;
  tags: Fact[];
  /** Who it is with, to look at and to hear. */
  person?: {view: ReactNode; sentence: string};
  onPress: () => void;
}

export function TripCard({when, from, to, price, mutedPrice, tags, person, onPress}: Props) {
  const facts = [routeLabel(from, to), when, price, ...tags.map(tag => tag.label)];
  return (
    <Card
      onPress={onPress}
      label={spoken([...facts, ...(person ? [person.sentence] : [])].join(', '))}>
      <Row>
        <Icon name="calendar-blank-outline" size={16} color="link" />
        <Text grow variant="metaStrong" color="link">
          {when}
        </Text>
        <Text
          variant={mutedPrice ? 'metaStrong' : 'price'}
          color={mutedPrice ? 'muted' : 'money'}
          style={{flexShrink: 0}}>
          {price}
        </Text>
      </Row>
      <RouteTimeline compact stops={[{title: placeLabel(from)}, {title: placeLabel(to)}]} />
      <TagList tags={tags} />
      {person && <Divider />}
      {person?.view}
    </Card>
  );
}
