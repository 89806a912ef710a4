import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { ActivityIndicator, Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { darkPalette } from '../src/config/palettes';
import { sizes, spacing, typography } from '../src/config/tokens';
import { getPendingEmailItem } from '../src/storage/keys';
import { completeSignIn, selectIsSignInExpired } from '../src/store/session';
import type { AppDriver } from './driver';
import { fetchLatestEmailLink } from './emailLinks';
import { SERVER_PORTS } from './emulatorClient';
import { SAMPLE_SIZES } from './sample';
import { SAMPLE_TEACHER } from './sampleTeacher';

async function signInSampleTeacher(driver: AppDriver): Promise<void> {
  const isNewAccount = await driver.signIn(SAMPLE_TEACHER);
  if (!isNewAccount) return;
  await driver.saveSample(SAMPLE_SIZES.oneYear);
  await driver.saveSampleWorksheet();
}

async function openEmailLink(driver: AppDriver): Promise<void> {
  const requestedEmail = await getPendingEmailItem(driver.ports).read();
  const link = await fetchLatestEmailLink(SERVER_PORTS, requestedEmail?.toLowerCase());
  if (Platform.OS === 'web') location.assign(link);
  else await driver.store.dispatch(completeSignIn(link));
}

const ACTIONS = [
  {
    label: 'Sample teacher',
    progressText: 'Preparing the sample teacher. The classes appear one by one…',
    run: signInSampleTeacher,
  },
  { label: 'Open latest link', progressText: 'Opening the link…', run: openEmailLink },
];

/** Lies below the app, never over it, and is hidden once a teacher is signed in and unlocked. */
export function DevBar({ driver }: { driver: AppDriver }): ReactElement | null {
  const { subscribe, getState } = driver.store;
  const { phase, account } = useSyncExternalStore(subscribe, () => getState().session);
  const isSignInExpired = useSyncExternalStore(subscribe, () => selectIsSignInExpired(getState()));
  const [progressText, setProgressText] = useState('');
  const [errorText, setErrorText] = useState('');

  const runAction = async (action: (typeof ACTIONS)[number]): Promise<void> => {
    setErrorText('');
    setProgressText(action.progressText);
    await action.run(driver).catch((error: unknown) => setErrorText(String(error)));
    setProgressText('');
  };

  const showsActions = !progressText && (phase === 'signedOut' || isSignInExpired);
  const needsCredentials = account?.email === SAMPLE_TEACHER.email && phase !== 'unlocked';
  const credentialsText = needsCredentials
    ? `PIN: ${SAMPLE_TEACHER.pin}\nRecovery code: ${SAMPLE_TEACHER.recoveryCode}`
    : '';
  const text = progressText || errorText || credentialsText;

  if (!showsActions && !text) return null;
  return (
    <View role="complementary" aria-label="Development" style={styles.bar}>
      {Boolean(text) && (
        <Text selectable style={styles.text}>
          {text}
        </Text>
      )}
      <View style={styles.actions}>
        {Boolean(progressText) && (
          <ActivityIndicator
            aria-hidden
            color={darkPalette.tones.warning.text}
            style={styles.spinner}
          />
        )}
        {showsActions &&
          ACTIONS.map((action) => (
            <Pressable
              key={action.label}
              role="button"
              onPress={() => void runAction(action)}
              style={styles.button}
            >
              <Text style={styles.buttonLabel}>{action.label}</Text>
            </Pressable>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingBottom: initialWindowMetrics?.insets.bottom,
    backgroundColor: darkPalette.colors.card,
  },
  text: {
    ...typography.label,
    padding: spacing.sm,
    textAlign: 'center',
    color: darkPalette.colors.text,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  spinner: { marginBottom: spacing.sm },
  button: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  buttonLabel: { ...typography.captionStrong, color: darkPalette.tones.warning.text },
});
