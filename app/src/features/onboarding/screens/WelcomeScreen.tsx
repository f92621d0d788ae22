import { Image } from 'expo-image';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, IconDisc, Notice, Row, Screen, Text } from '@/components';
import { AnimatedView, useAnimatedStyle, useSharedValue, withTiming } from '@/components/motion';
import { MOTION_MS, palettes, radius, space } from '@/constants';
import { useDeviceSettings, useMessages } from '@/context';
import type { ScreenProps } from '@/navigation';
import { useSession } from '@/services/session';
import { messages } from '../messages';

const PROMISES = [
  { name: 'watch', icon: 'play', tone: 'info' },
  { name: 'buy', icon: 'bag-handle', tone: 'price' },
  { name: 'earn', icon: 'wallet', tone: 'gold' },
] as const;

function switchLanguage(): void {
  useDeviceSettings.setState(({ language }) => ({ language: language === 'ko' ? 'en' : 'ko' }));
}

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const text = useMessages(messages);
  const wasRefused = useSession((session) => session.wasRefused);
  const opacity = useSharedValue(0);
  const fadeIn = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(1, { duration: MOTION_MS })), [opacity]);
  return (
    <Screen
      back={false}
      actions={
        <Button
          compact
          variant="plain"
          tone="muted"
          icon="globe-outline"
          label={text.otherLanguage}
          onPress={switchLanguage}
        />
      }
      contentStyle={styles.page}
    >
      {wasRefused && <Notice tone="warning" message={text.sessionEnded} />}
      <AnimatedView style={[styles.pitch, fadeIn]}>
        <Image
          source={require('../../../../assets/adaptive-icon.png')}
          accessibilityLabel=""
          style={styles.logo}
        />
        <Column gap="sm">
          <Text role="heading" variant="figure">
            {text.headline}
            {'\n'}
            <Text variant="figure" tone="primary">
              {text.brand}
            </Text>
          </Text>
          <Text tone="muted">{text.pitch}</Text>
        </Column>
        <Column>
          {PROMISES.map(({ name, icon, tone }) => (
            <Row key={name} gap="md">
              <IconDisc name={icon} size={44} tone={tone} />
              <Column grow gap="none">
                <Text variant="strong">{text[name].title}</Text>
                <Text variant="secondary" tone="muted">
                  {text[name].detail}
                </Text>
              </Column>
            </Row>
          ))}
        </Column>
      </AnimatedView>
      <Column gap="xs">
        <Button
          label={text.getStarted}
          onPress={() => navigation.navigate('SignIn')}
          style={styles.start}
        />
        <Button
          variant="plain"
          tone="text"
          label={text.lookAround}
          onPress={() => navigation.navigate('Tabs')}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { padding: space.xxl, paddingTop: 0 },
  pitch: { flexGrow: 1, justifyContent: 'center', gap: space.xxl, paddingBottom: space.lg },
  logo: { width: 90, height: 90, borderRadius: radius.round, backgroundColor: palettes.light.card },
  start: { borderRadius: radius.round },
});
