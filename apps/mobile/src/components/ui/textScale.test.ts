import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsTextLarge } from './textScale';

it.each([
  [320, 1, false],
  [320, 1.3, true],
  [390, 1.3, false],
  [430, 2, true],
])(
  'treats a window of %d points at font scale %d as large text: %s',
  (width, fontScale, expected) => {
    Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });

    const { result } = renderHook(useIsTextLarge);

    expect(result.current).toBe(expected);
  },
);
