import {memo} from 'react';
import {makeStyles, tones, useTheme, type Tone} from '../../theme';
import {Icon, type IconName} from './Icon';
import {Row} from './layout';
import {Text} from './Text';

export const Tag = memo(function Tag({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {ink, tint} = tones[tone];
  return (
    <Row gap="xs" style={[styles.tag, {backgroundColor: colors[tint]}]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="caption" color={ink}>
        {label}
      </Text>
    </Row>
  );
});

const useStyles = makeStyles(({radius, space}) => ({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.tag,
  },
}));
