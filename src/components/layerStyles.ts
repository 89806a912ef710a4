import { Platform, StyleSheet } from 'react-native';

/**
 * react-native-web positions every element, which gives each a paint layer that a touch is tested
 * against. `unlayered` suits the parts of a long list that have no absolutely positioned child.
 */
export const layerStyles = StyleSheet.create({
  unlayered: Platform.select<object>({ web: { position: 'static', zIndex: 'auto' }, default: {} }),
});
