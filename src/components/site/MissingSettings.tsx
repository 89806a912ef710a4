import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { lightPalette } from '../../config/palettes';
import { spacing } from '../../config/tokens';

/** Addresses whoever built the app. It renders without the theme, the fonts and translations. */
export function MissingSettings({ variableNames }: { variableNames: string[] }): ReactElement {
  return (
    <View role="main" style={styles.page}>
      <Text role="heading" style={styles.title}>
        Kladde is not configured
      </Text>
      <Text style={styles.text}>Set these variables in .env, then build the app again:</Text>
      {variableNames.map((name) => (
        <Text key={name} selectable style={styles.variable}>
          {name}
        </Text>
      ))}
    </View>
  );
}

const { colors, tones } = lightPalette;

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.page,
  },
  title: { fontSize: 24, fontWeight: '700', textAlign: 'center', color: colors.text },
  text: { fontSize: 16, textAlign: 'center', color: colors.textSecondary },
  variable: { fontSize: 14, fontWeight: '600', color: tones.error.text },
});
