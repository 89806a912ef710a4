import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getAccent, type AccentColors } from '../config/palettes';
import { fonts } from '../config/tokens';
import { memoize } from '../domain/memoize';
import { useAppTheme } from '../hooks/useTheme';
import { BareText } from './primitives/BareText';
import { Box } from './primitives/Box';

interface AvatarProps {
  /** "Anna Weiß" and "Weiß, Anna" give the same initials and colour. */
  name: string;
  size?: number;
}

function getInitials(words: string[]): string {
  const outerWords = words.filter((_, index) => index === 0 || index === words.length - 1);
  return outerWords.map(([initial = '']) => initial.toUpperCase()).join('');
}

// A style that keeps its identity is resolved once for all avatars of a list.
const getSizeStyles = memoize((size: number) => ({
  circle: { width: size, height: size, borderRadius: size / 2 },
  initials: { fontSize: Math.max(12, size * 0.36) },
}));

const getAccentStyles = memoize(({ fill, text }: AccentColors) => ({
  circle: { backgroundColor: fill },
  initials: { color: text },
}));

export const Avatar = memo(function Avatar({ name, size = 38 }: AvatarProps): ReactElement {
  const words = name.split(',').reverse().join(' ').trim().split(/\s+/);
  const accentStyles = getAccentStyles(getAccent(useAppTheme(), words.join(' ')));
  const sizeStyles = getSizeStyles(size);
  return (
    <Box aria-hidden style={[styles.circle, sizeStyles.circle, accentStyles.circle]}>
      <BareText
        allowFontScaling={false}
        style={[styles.initials, sizeStyles.initials, accentStyles.initials]}
      >
        {getInitials(words)}
      </BareText>
    </Box>
  );
});

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
  initials: { fontFamily: fonts.semiBold },
});
