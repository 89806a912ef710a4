import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../config/tokens';
import { createStyles } from '../../hooks/useTheme';
import { ModalLayer } from './ModalLayer';

interface ModalFrameProps {
  label: string;
  placement: 'bottom' | 'center';
  maxWidth: number;
  /** Called on Escape, on Android's back button and on a press outside the panel. */
  onRequestClose: () => void;
  children: ReactNode;
  /** Positioned relative to the window, in front of the panel. */
  overlay?: ReactNode;
}

const ENTRY_DISTANCE = 48;

export function ModalFrame({
  label,
  placement,
  maxWidth,
  onRequestClose,
  children,
  overlay,
}: ModalFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(ENTRY_DISTANCE));
  const isAtBottom = placement === 'bottom';

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (isReduced) translateY.setValue(0);
    });
    return () => animation.stop();
  }, [translateY]);

  return (
    <ModalLayer label={label} onRequestClose={onRequestClose}>
      <View
        style={[
          styles.window,
          isAtBottom ? styles.bottomWindow : styles.centerWindow,
          { paddingTop: insets.top + spacing.xxl },
        ]}
      >
        <Animated.View
          onAccessibilityEscape={onRequestClose}
          style={[
            styles.panel,
            { maxWidth },
            isAtBottom ? styles.bottomPanel : styles.centerPanel,
            isAtBottom && { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          {children}
        </Animated.View>
        {/* After the panel, because the web modal focuses its first focusable descendant. */}
        <Pressable aria-hidden tabIndex={-1} onPress={onRequestClose} style={styles.backdrop} />
        {overlay}
      </View>
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  window: { flex: 1, alignItems: 'center' },
  bottomWindow: { justifyContent: 'flex-end' },
  centerWindow: { justifyContent: 'center', paddingHorizontal: spacing.xxl },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim, cursor: 'auto' },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    overflow: 'hidden',
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  bottomPanel: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  centerPanel: {
    marginBottom: spacing.xxl,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
