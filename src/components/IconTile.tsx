import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../config/icons';
import type { Tone } from '../config/palettes';
import { useAppTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Box } from './primitives/Box';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 38 }: IconTileProps): ReactElement {
  const { fill, text } = useAppTheme().tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: fill };
  return (
    <Box style={[styles.tile, shape]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={text} />
    </Box>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
