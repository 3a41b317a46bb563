import type {PropsWithChildren} from 'react';
import {Screen, Stack, Text} from '../../components';

/** A bare back button, then a large title over the form. */
export function AuthScreen({
  title,
  intro,
  children,
}: PropsWithChildren<{title: string; intro: string}>) {
  return (
    <Screen title="">
      <Stack gap="xs">
        <Text role="heading" variant="hero">
          {title}
        </Text>
        <Text variant="bodyLarge" color="muted">
          {intro}
        </Text>
      </Stack>
      {children}
    </Screen>
  );
}
