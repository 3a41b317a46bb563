import {Stack, type StackProps} from './layout';
import {Heading} from './Text';

/** A part of a screen under its own heading. */
export function Section({title, children, ...stack}: StackProps & {title: string}) {
  return (
    <Stack {...stack}>
      <Heading weight={800}>{title}</Heading>
      {children}
    </Stack>
  );
}
