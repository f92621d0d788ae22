import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '@/constants';
import { makeStyles } from '@/context';
import { haptics } from '@/services/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoicesProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Picks one value of a few, such as a period. */
export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        const choose = (): void => {
          haptics.tap();
          onChange(option.value);
        };
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={choose}
            style={[styles.option, styles.segment, chosen && styles.chosenSegment]}
          >
            <Text variant="label" align="center" tone={chosen ? 'onAccent' : 'muted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Switches between views of a screen. */
export function UnderlineTabs<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.tabs}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, styles.tab, chosen && styles.chosenTab]}
          >
            <Text variant="label" align="center" tone={chosen ? 'primary' : 'muted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  option: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
  segment: { borderRadius: radius.card - 2 },
  chosenSegment: { backgroundColor: colors.primary },
  tabs: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  tab: { borderBottomWidth: 3, borderBottomColor: 'transparent' },
  chosenTab: { borderBottomColor: colors.primary },
}));
