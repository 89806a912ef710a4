import { useContext, useEffect, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useIsScreenFocused } from '../../hooks/useScreenContext';
import { OverlayRegistryContext } from './overlayContext';

/** Wraps controls docked to the bottom edge, so that the snackbar appears above them. */
export function BottomBar(props: Omit<ViewProps, 'onLayout'>): ReactElement {
  const registry = useContext(OverlayRegistryContext);
  const isFocused = useIsScreenFocused();
  const [height, setHeight] = useState(0);

  useEffect(
    () => (isFocused && height > 0 ? registry?.registerBottomBar({ height }) : undefined),
    [registry, isFocused, height],
  );

  return <View {...props} onLayout={(event) => setHeight(event.nativeEvent.layout.height)} />;
}
