import {useHaptics} from '../../hooks/useHaptics';
import {t} from '../../i18n';
import {IconButton} from '../buttons/Button';
import {Row} from '../basics/layout';
import {Text} from '../basics/Text';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({label, value, min, max, onChange}: StepperProps) {
  const haptic = useHaptics();
  const step = (by: number) => {
    haptic('selection');
    onChange(value + by);
  };
  return (
    <Row wrap justify="space-between" role="group" aria-label={label}>
      <Text variant="name" weight={600}>
        {label}
      </Text>
      <Row>
        <IconButton
          filled
          icon="minus"
          color="brand"
          label={t('common.decrease', {label})}
          disabled={value <= min}
          onPress={() => step(-1)}
        />
        <Text aria-live="polite" variant="total" align="center" style={{minWidth: 28}}>
          {value}
        </Text>
        <IconButton
          filled
          icon="plus"
          color="brand"
          label={t('common.increase', {label})}
          disabled={value >= max}
          onPress={() => step(1)}
        />
      </Row>
    </Row>
  );
}
