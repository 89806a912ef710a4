import type { ReactElement } from 'react';
import { Image } from 'react-native';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Image
      aria-hidden
      source={require('../../assets/splash-icon.png')}
      style={{ width: size, height: size }}
    />
  );
}
