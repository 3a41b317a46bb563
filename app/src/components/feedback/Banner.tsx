import {useAnnouncement} from '../../hooks/useAnnouncement';
import {t} from '../../i18n';
import {makeStyles, tones, useTheme} from '../../theme';
import type {Action} from '../buttons/Button';
import {Icon, type IconName} from '../basics/Icon';
import {Row, Stack} from '../basics/layout';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

export const STATUS_ICONS = {
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} as const;

export interface BannerProps {
  tone?: keyof typeof STATUS_ICONS;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: Action;
  /** Screen readers say it as it appears. Those of the danger tone always are. */
  announced?: boolean;
}

/** Draws nothing without a title or a message, so it can be handed an error that may be absent. */
export function Banner({tone = 'info', title, message, icon, action, announced}: BannerProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {ink, tint} = tones[tone];
  const urgent = announced || tone === 'danger';
  useAnnouncement(urgent ? [title, message].filter(Boolean).join('. ') : undefined);
  if (!title && !message) return null;
  return (
    <Row
      align="flex-start"
      role={urgent ? 'alert' : undefined}
      style={[styles.banner, {backgroundColor: colors[tint]}]}>
      <Icon name={icon ?? STATUS_ICONS[tone]} color={ink} />
      <Stack grow gap="xxs">
        {Boolean(title) && (
          <Text variant="bodyStrong" color={ink}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Text color={title ? 'text' : ink}>{message}</Text>}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="bodyStrong" color={ink} style={styles.underlined}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Stack>
    </Row>
  );
}

export function RetryBanner({message, onRetry}: {message: string; onRetry: () => unknown}) {
  return (
    <Banner
      tone="warning"
      message={message}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}

const useStyles = makeStyles(({radius, space}) => ({
  banner: {padding: space.md, borderRadius: radius.control},
  action: {alignSelf: 'flex-start', marginTop: -space.xs, marginBottom: -space.md},
  underlined: {textDecorationLine: 'underline'},
}));
