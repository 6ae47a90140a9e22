import type { ReactElement } from 'react';
import { Image } from 'react-native';
import logo from '../../assets/logo.png';

export function Logo({ side }: { side: number }): ReactElement {
  return (
    <Image
      aria-hidden
      source={logo}
      style={{ width: side, height: side, borderRadius: side / 4 }}
    />
  );
}
