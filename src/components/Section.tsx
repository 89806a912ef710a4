import { isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { fonts, spacing } from '../config/tokens';
import { Button, type Action } from './Button';
import { Box } from './primitives/Box';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  action?: Action | ReactElement | false | null;
}

function SectionHeading({ title, action }: SectionHeadingProps): ReactElement {
  return (
    <Box style={styles.heading}>
      <Text headingLevel={2} variant="label" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Box style={styles.action}>
          {isValidElement(action) ? action : <Button variant="text" compact {...action} />}
        </Box>
      )}
    </Box>
  );
}

interface SectionProps extends SectionHeadingProps {
  children: ReactNode;
  testID?: string;
}

export function Section({ children, testID, ...heading }: SectionProps): ReactElement {
  return (
    <Box testID={testID} style={styles.section}>
      <SectionHeading {...heading} />
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
    minHeight: 28,
    paddingLeft: spacing.xs,
  },
  title: {
    flexShrink: 1,
    fontFamily: fonts.semiBold,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  // Keeps a 44 pt target without making the heading taller than one without an action.
  action: { marginVertical: -spacing.sm, marginRight: -spacing.sm, maxWidth: '100%' },
});
