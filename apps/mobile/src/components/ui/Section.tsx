import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Stack } from './Stack';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useIsTextLarge } from './textScale';
import type { Action } from './types';
import { colors } from '../../theme/theme';

type SectionProps = {
  title: string;
  /** `label` is the small uppercase title of a group of settings or filters. */
  variant?: 'heading' | 'label';
  action?: Action;
  /** Drawn opposite the title, in place of an action. */
  trailing?: ReactNode;
  children?: ReactNode;
};

export function Section({ title, variant = 'heading', action, trailing, children }: SectionProps) {
  const isLabel = variant === 'label';
  const isTextLarge = useIsTextLarge();
  return (
    <Stack gap={isLabel ? 'sm' : 'md'}>
      <Row wrap={isTextLarge} justify="space-between">
        <Text
          role="heading"
          variant={isLabel ? 'label' : 'subheading'}
          color={isLabel ? 'secondary' : 'text'}
          style={styles.title}
        >
          {title}
        </Text>
        {action && <TextButton inline {...action} style={styles.action} />}
        {trailing}
      </Row>
      {children}
    </Stack>
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  action: { justifyContent: 'flex-end' },
  divider: { height: 1, backgroundColor: colors.divider },
});
