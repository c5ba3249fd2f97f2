import { type FlexStyle, View, type ViewProps } from 'react-native';

import { spacing, type SpacingName } from '../../theme/theme';

type StackProps = ViewProps & {
  gap?: SpacingName | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
};

/** Lays out its children vertically. */
export function Stack({ gap = 'md', align, justify, fill, style, ...props }: StackProps) {
  const layout = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

/** Lays out its children horizontally, centred on the cross axis. */
export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return (
    <Stack
      gap="sm"
      align="center"
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
