import type { ReactNode } from 'react';
import type { AccessibilityProps, TextProps, ViewProps } from 'react-native';

type AriaProps = Pick<AccessibilityProps, Extract<keyof AccessibilityProps, `aria-${string}`>>;

/** The props that every primitive supports on every platform. */
export interface ElementProps extends AriaProps, Pick<ViewProps, 'accessible' | 'role' | 'testID'> {
  children?: ReactNode;
}

export interface BoxProps extends ElementProps, Pick<ViewProps, 'style' | 'tabIndex'> {}

export interface BareTextProps
  extends
    ElementProps,
    Pick<
      TextProps,
      'allowFontScaling' | 'maxFontSizeMultiplier' | 'numberOfLines' | 'selectable' | 'style'
    > {
  onPress?: () => void;
}

export interface TouchableProps extends BoxProps {
  onPress?: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  /** How a press shows on a phone. The browser always highlights. */
  feedback?: 'fade' | 'highlight';
}
