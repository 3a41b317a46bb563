import type {ReactNode} from 'react';
import {space, type Tone} from '../../theme';
import {IconDisc, type IconName} from '../basics/Icon';
import {Row} from '../basics/layout';
import {Titled} from '../basics/Titled';
import {Touchable, type TouchableProps} from '../basics/Touchable';

interface Props extends Pick<TouchableProps, 'label' | 'disabled' | 'style'> {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  trailing?: ReactNode;
  onPress: () => void;
}

/** A row that can be tapped, led by an icon on a tinted disc. */
export function DiscRow({icon, tone = 'neutral', title, detail, trailing, style, ...press}: Props) {
  return (
    <Touchable {...press} style={[{paddingVertical: space.sm}, style]}>
      <Row gap="md">
        <IconDisc name={icon} tone={tone} />
        <Titled variant="name" weight={700} title={title} detail={detail} />
        {trailing}
      </Row>
    </Touchable>
  );
}
