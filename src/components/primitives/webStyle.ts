import './primitives.css';

import { weakMapMemoize } from '@reduxjs/toolkit';
import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';

interface StyleAttributes {
  className: string;
  style: CSSProperties | undefined;
}

// In react-native-web, `StyleSheet` is also a function that resolves styles for a DOM element.
const resolveStyles = StyleSheet as unknown as (
  styles: unknown[],
) => [className: string, inlineStyle: CSSProperties | null];

const getStyleAttributes = weakMapMemoize(
  (baseClassName: string, ...styles: unknown[]): StyleAttributes => {
    const [className, inlineStyle] = resolveStyles(styles);
    return { className: `${baseClassName} ${className}`, style: inlineStyle ?? undefined };
  },
);

/** Resolves a React Native `style` on top of classes from primitives.css. Cached by identity. */
export function resolveWebStyle(baseClassName: string, style: unknown): StyleAttributes {
  return Array.isArray(style)
    ? getStyleAttributes(baseClassName, ...style.flat(Infinity))
    : getStyleAttributes(baseClassName, style);
}
