import {Fragment} from 'react';
import {View} from 'react-native';
import {useHaptics} from '../../hooks/useHaptics';
import {makeStyles} from '../../theme';
import {Icon, type IconName} from '../basics/Icon';
import {Divider} from '../basics/layout';
import {Titled} from '../basics/Titled';
import {Touchable} from '../basics/Touchable';

interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
}

export interface OptionListProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value?: Value | null;
  onSelect: (value: Value) => void;
}

/** One choice among rows. */
export function OptionList<Value extends string>({
  label,
  options,
  value,
  onSelect,
}: OptionListProps<Value>) {
  const styles = useStyles();
  const haptic = useHaptics();
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option, index) => {
        const chosen = option.value === value;
        return (
          <Fragment key={option.value}>
            {index > 0 && <Divider />}
            <Touchable
              role="radio"
              aria-checked={chosen}
              onPress={() => {
                haptic('selection');
                onSelect(option.value);
              }}
              style={styles.option}>
              {option.icon && (
                <Icon name={option.icon} size={22} color={chosen ? 'brand' : 'muted'} />
              )}
              <Titled
                variant="bodyLarge"
                weight={chosen ? 800 : 500}
                color={chosen ? 'brand' : 'text'}
                title={option.label}
                detail={option.detail}
              />
              {chosen && <Icon name="check-circle" size={22} color="brand" />}
            </Touchable>
          </Fragment>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.sm,
  },
}));
