import { channelOf, formatPhone } from '@bogosa/contract';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Screen, Text } from '@/components';
import { FormField } from '@/components/FormField';
import { space, typography } from '@/constants';
import { useMessages } from '@/context';
import type { ScreenProps } from '@/navigation';
import { useCodeForm } from '../hooks/useCodeForm';
import { messages } from '../messages';
import { Intro } from '../parts/Intro';
import { ResendButton } from '../parts/ResendButton';
import { useSentCode, type SentCode } from '../sentCode';

export function CodeScreen({ navigation }: ScreenProps<'Code'>): ReactElement | null {
  const sent = useSentCode((state) => state.sent);
  useEffect(() => {
    if (!sent) navigation.popTo('SignIn');
  }, [sent, navigation]);
  return sent && <CodeForm sent={sent} />;
}

function CodeForm({ sent }: { sent: SentCode }): ReactElement {
  const text = useMessages(messages);
  const { control, submit, clear, isVerifying } = useCodeForm(sent);
  return (
    <Screen>
      <Intro icon="chatbox-ellipses" title={text.codeTitle} hint={text.codeHint}>
        <Text variant="strong" tone="info">
          {channelOf(sent.contact) === 'phone' ? formatPhone(sent.contact) : sent.contact}
        </Text>
      </Intro>
      <FormField
        control={control}
        name="code"
        label={text.code}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submit()}
        style={styles.code}
      />
      <Button label={text.verify} loading={isVerifying} onPress={submit} />
      <ResendButton sent={sent} onResent={clear} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 56,
    fontSize: typography.title.fontSize,
    fontWeight: '700',
    letterSpacing: space.sm,
    textAlign: 'center',
  },
});
