import type {Person} from '@carpool/core';
import {Avatar, Row, Stack, Text} from '../../components';
import {personTags, ratingAs, studyLine} from '../../components/person/facts';
import {RatingLine} from '../../components/person/RatingLine';
import {t} from '../../i18n';
import {useLargeText} from '../../theme';

/** The driver card in two lines. They wrap rather than shorten, so no fact is ever lost. */
export function DriverLine({driver}: {driver: Person}) {
  const stacked = useLargeText();
  const Pair = stacked ? Stack : Row;
  return (
    <Pair gap="sm" testID="person-card">
      <Avatar name={driver.name} photoUrl={driver.photoUrl} size={34} />
      <Stack grow={!stacked} gap="none">
        <Row wrap justify="space-between" style={{rowGap: 0}}>
          <Text variant="bodyStrong" weight={800} align="left" style={{maxWidth: '100%'}}>
            {driver.name}
          </Text>
          <RatingLine rating={ratingAs('driver', driver)} whenNone={t('profile.card.new.driver')} />
        </Row>
        <Text variant="caption" weight={500}>
          {[studyLine(driver), ...personTags(driver).map(({label}) => label)].join(' · ')}
        </Text>
      </Stack>
    </Pair>
  );
}
