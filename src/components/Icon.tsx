import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../config/icons';
import { memoize } from '../domain/memoize';
import { BareText } from './primitives/BareText';
import { useColorStyle, type TextColor } from './Text';

export interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor | (string & {});
}

const getSizeStyle = memoize((fontSize: number) => ({ fontSize }));

/** A decorative icon. The control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'textSecondary',
}: IconProps): ReactElement {
  const colorStyle = useColorStyle(color);
  // `useStartup` has loaded the font, which the Ionicons component would check for each icon.
  return (
    <BareText
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, getSizeStyle(size), colorStyle]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </BareText>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
});
