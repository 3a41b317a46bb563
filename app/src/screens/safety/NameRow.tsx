import type {Person} from '@carpool/core';
import {Avatar, Row, Stack, Text} from '../../components';

export function NameRow({person}: {person: Person}) {
  return (
    <Row gap="md">
      <Avatar name={person.name} photoUrl={person.photoUrl} />
      <Stack grow gap="none">
        <Text variant="name">{person.name}</Text>
        <Text variant="meta" color="muted">
          {person.school}
        </Text>
      </Stack>
    </Row>
  );
}
