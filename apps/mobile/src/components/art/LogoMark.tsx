import { Image } from 'expo-image';

import logoMark from '../../../assets/art/logo-mark.svg';

/** The orange "H" tile. It is decorative, so place it beside the product name. */
export function LogoMark({ size = 30 }: { size?: number }) {
  return (
    <Image source={logoMark} accessible={false} alt="" style={{ width: size, height: size }} />
  );
}
