import {useLargeText} from '../../theme';
import {IconDisc, type IconName} from '../basics/Icon';
import {Row} from '../basics/layout';
import {Titled} from '../basics/Titled';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
}

/** One point of several in a card, such as a promise about the rider's money. */
export function Point({icon, title, detail}: Props) {
  return (
    <Row gap="md" align="flex-start">
      {!useLargeText() && <IconDisc name={icon} size={36} />}
      <Titled gap="xxs" title={title} detail={detail} />
    </Row>
  );
}
