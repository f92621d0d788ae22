import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space } from '@/constants';
import { makeStyles } from '@/context';
import { Divider } from './Stack';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
}

export function Card({ onPress, style, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  const look = [styles.card, styles.padded, style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={look} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}

/** A panel of `ListRow`s with a rule between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.group]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { padding: space.lg, gap: space.md },
  group: { borderRadius: radius.panel, overflow: 'hidden' },
}));
