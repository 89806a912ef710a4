import type { ReactElement } from 'react';
import { Image } from 'react-native';

import { IconTile, type IconName, type Tone } from '../../components';
import { radii } from '../../config/tokens';
import type { Material } from '../../domain/records';
import type { MaterialType } from '../../domain/records/material';
import { createStyles } from '../../hooks/useTheme';

const SIZE = 44;

const TYPE_TILES: Record<MaterialType, { icon: IconName; tone: Tone }> = {
  worksheet: { icon: 'reader-outline', tone: 'primary' },
  image: { icon: 'image-outline', tone: 'warning' },
  pdf: { icon: 'document-text-outline', tone: 'error' },
  link: { icon: 'link-outline', tone: 'success' },
  other: { icon: 'document-outline', tone: 'neutral' },
};

export function MaterialThumbnail({ material }: { material: Material }): ReactElement {
  const styles = useStyles();
  if (!material.thumbnail) return <IconTile {...TYPE_TILES[material.type]} size={SIZE} />;
  const uri = `data:image/jpeg;base64,${material.thumbnail}`;
  return <Image aria-hidden testID="material-thumbnail" source={{ uri }} style={styles.image} />;
}

const useStyles = createStyles(({ colors }) => ({
  image: {
    width: SIZE,
    height: SIZE,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
