import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Logo, Screen, Stack, Text } from '../../components';
import { spacing } from '../../config/tokens';

interface SessionLayoutProps {
  /** A short line above the title, such as the step number. */
  overline?: string;
  title: string;
  subtitle?: string;
  /** Shown above the card. */
  notice?: ReactNode;
  /** The content of the card. */
  children: ReactNode;
  footer?: ReactNode;
}

/** The frame of every screen before the app is unlocked: logo, heading and a raised card. */
export function SessionLayout({
  overline,
  title,
  subtitle,
  notice,
  children,
  footer,
}: SessionLayoutProps): ReactElement {
  return (
    <Screen width="narrow">
      <Stack role="main" gap="lg" style={styles.content}>
        <Stack gap="xs" align="center">
          <View style={styles.logo}>
            <Logo size={64} />
          </View>
          {overline !== undefined && (
            <Text variant="captionStrong" color="primary">
              {overline}
            </Text>
          )}
          <Text headingLevel={1} variant="title" align="center">
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text color="textSecondary" align="center" style={styles.subtitle}>
              {subtitle}
            </Text>
          )}
        </Stack>
        {notice}
        <Card style={styles.card}>{children}</Card>
        {footer}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { marginVertical: 'auto', paddingTop: spacing.sm },
  logo: { marginBottom: spacing.sm },
  subtitle: { width: '100%', maxWidth: 360 },
  card: { padding: spacing.xl, gap: spacing.lg },
});
