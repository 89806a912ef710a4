import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { DESK_HEIGHT, type Point } from '../../domain/seating/geometry';
import { createStyles } from '../../hooks/useTheme';
import { TOKEN_WIDTH, useDeskStyles } from './deskStyles';
import { StudentLabel } from './StudentLabel';
import type { ActiveDrag } from './useSeatDrag';

interface DragPreviewProps extends ActiveDrag {
  pointer: SharedValue<Point>;
}

/** Follows the pointer without rendering, above the scroll views that would clip the source. */
export function DragPreview({ student, origin, pointer }: DragPreviewProps): ReactElement {
  const styles = useStyles();
  const deskStyles = useDeskStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: pointer.get().x }, { translateY: pointer.get().y }],
  }));
  const position = { left: origin.x - TOKEN_WIDTH / 2, top: origin.y - DESK_HEIGHT / 2 };

  return (
    <View aria-hidden testID="seating-drag-preview" style={[styles.preview, position]}>
      <Animated.View style={[deskStyles.token, animatedStyle]}>
        <View style={[deskStyles.desk, deskStyles.selected, styles.shadow]}>
          <StudentLabel student={student} />
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  preview: { position: 'absolute', pointerEvents: 'none' },
  shadow: { boxShadow: shadows.raised },
}));
