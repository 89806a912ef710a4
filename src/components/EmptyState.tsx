import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../config/icons';
import type { Tone } from '../config/palettes';
import { spacing } from '../config/tokens';
import { Button, type Action } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Box } from './primitives/Box';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint?: string;
  action?: Action;
  secondaryAction?: Action;
  /** Further actions. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  hint,
  action,
  secondaryAction,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Box style={styles.block}>
        <Text headingLevel={2} variant="subheading" align="center">
          {title}
        </Text>
        {Boolean(hint) && (
          <Text variant="caption" color="textSecondary" align="center">
            {hint}
          </Text>
        )}
      </Box>
      {Boolean(action ?? secondaryAction ?? children) && (
        <Box style={styles.block}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
          {children}
        </Box>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.lg, padding: spacing.xxl },
  block: { width: '100%', maxWidth: 380, gap: spacing.sm },
});
