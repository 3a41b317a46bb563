import {tones} from '../../theme';
import {Icon} from '../basics/Icon';
import {Row, Stack} from '../basics/layout';
import {Tag} from '../basics/Tag';
import {Text} from '../basics/Text';
import type {Fact} from './facts';

export function FactList({facts}: {facts: Fact[]}) {
  if (facts.length === 0) return null;
  return (
    <Stack gap="sm">
      {facts.map(({label, icon, tone}) => (
        <Row key={label}>
          {icon && <Icon name={icon} size={18} color={tones[tone ?? 'neutral'].ink} />}
          <Text grow variant="meta" color={tone ? tones[tone].ink : 'text'}>
            {label}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

export function TagList({tags, centered}: {tags: Fact[]; centered?: boolean}) {
  if (tags.length === 0) return null;
  return (
    <Row wrap justify={centered ? 'center' : 'flex-start'}>
      {tags.map(tag => (
        <Tag key={tag.label} {...tag} />
      ))}
    </Row>
  );
}
