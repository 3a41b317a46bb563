import type {Person} from '@carpool/core';
import {Avatar, Row, Titled} from '../../components';

export function NameRow({person}: {person: Person}) {
  return (
    <Row gap="md">
      <Avatar name={person.name} photoUrl={person.photoUrl} />
      <Titled variant="name" title={person.name} detail={person.school} />
    </Row>
  );
}
