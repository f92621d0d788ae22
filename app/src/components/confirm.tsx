import type { ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { radius, space } from '@/constants';
import { commonMessages, makeStyles, useMessages } from '@/context';
import { Button } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Layer } from './Layer';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  icon?: IconName;
}

interface OpenQuestion extends Question {
  answer: (confirmed: boolean) => void;
}

const useDialog = create<{ question?: OpenQuestion }>(() => ({}));

/** Answers the open question, if there is one, with no. */
export function dismissDialog(): void {
  useDialog.getState().question?.answer(false);
}

/** Asks in a dialog, and resolves to whether the member agreed. */
export function confirm(question: Question): Promise<boolean> {
  dismissDialog();
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useDialog.setState({ question: undefined });
      resolve(confirmed);
    };
    useDialog.setState({ question: { ...question, answer } });
  });
}

export function DialogHost(): ReactElement | null {
  const { question } = useDialog();
  return question ? <Dialog {...question} /> : null;
}

function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  icon,
  answer,
}: OpenQuestion): ReactElement {
  const styles = useStyles();
  const text = useMessages(commonMessages);
  const tone = destructive ? 'danger' : 'primary';
  return (
    <Layer label={title} fades onDismiss={() => answer(false)}>
      <View style={styles.backdrop}>
        <Column role="alertdialog" aria-label={title} gap="xl" style={styles.card}>
          <Column align="center" gap="sm">
            <IconDisc
              name={icon ?? (destructive ? 'warning-outline' : 'help')}
              size={56}
              tone={tone}
            />
            <Text role="heading" variant="section" align="center">
              {title}
            </Text>
            {message ? (
              <Text variant="secondary" tone="muted" align="center">
                {message}
              </Text>
            ) : null}
          </Column>
          <Row align="stretch">
            <Button
              grow
              compact
              variant="outlined"
              tone="muted"
              label={cancelLabel ?? text.cancel}
              onPress={() => answer(false)}
            />
            <Button grow compact tone={tone} label={confirmLabel} onPress={() => answer(true)} />
          </Row>
        </Column>
      </View>
    </Layer>
  );
}

const useStyles = makeStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xxl,
    backgroundColor: colors.scrim,
  },
  card: {
    width: '100%',
    maxWidth: 360,
    padding: space.xl,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
