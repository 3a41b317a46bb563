import type {Space} from '../../theme';
import {Stack} from './layout';
import {Text, type TextProps} from './Text';

interface Props extends Pick<TextProps, 'variant' | 'weight' | 'color'> {
  title: string;
  detail?: string;
  gap?: Space;
}

/** A title over a quieter line, taking the free width of a row. */
export function Titled({title, detail, gap = 'none', variant = 'bodyStrong', ...look}: Props) {
  return (
    <Stack grow gap={gap}>
      <Text variant={variant} {...look}>
        {title}
      </Text>
      {Boolean(detail) && <Text variant="meta">{detail}</Text>}
    </Stack>
  );
}
