import type {ReactNode} from 'react';
import {makeStyles, type Tone} from '../../theme';
import {Button, type Action} from '../buttons/Button';
import {Headline} from '../basics/Headline';
import {IconDisc, type IconName} from '../basics/Icon';
import {Stack} from '../basics/layout';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action & {loading?: boolean};
  children?: ReactNode;
}

export function EmptyState({icon, title, message, tone, action, children}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Stack align="center" justify="center" gap="lg" style={styles.empty}>
      <IconDisc name={icon} tone={tone} size={80} />
      <Headline title={title} message={message} />
      {children}
      {action && <Button compact variant="outline" {...action} style={styles.action} />}
    </Stack>
  );
}

const useStyles = makeStyles(({space}) => ({
  empty: {flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.xxl},
  action: {maxWidth: '100%', paddingHorizontal: space.xl},
}));
