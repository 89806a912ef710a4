import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getAccent } from '../config/palettes';
import { fonts } from '../config/tokens';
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

export const Avatar = memo(function Avatar({ name, size = 38 }: AvatarProps): ReactElement {
  const words = name.split(',').reverse().join(' ').trim().split(/\s+/);
  const { fill, text } = getAccent(useAppTheme(), words.join(' '));
  const shape = { width: size, height: size, borderRadius: size / 2, backgroundColor: fill };
  return (
    <Box aria-hidden style={[styles.circle, shape]}>
      <BareText
        allowFontScaling={false}
        style={[styles.initials, { color: text, fontSize: Math.max(12, size * 0.36) }]}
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
