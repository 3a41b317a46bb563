import {Stack, type StackProps} from './layout';
import {Text} from './Text';

/** A part of a screen under its own heading. */
export function Section({title, children, ...stack}: StackProps & {title: string}) {
  return (
    <Stack {...stack}>
      <Text role="heading" aria-level={2} variant="subheading" weight={800}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}
