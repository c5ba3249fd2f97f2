import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Divider } from './Section';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { colors, sizes, spacing } from '../../theme/theme';

type ListRowProps = Pick<
  TouchableProps,
  'onPress' | 'role' | 'aria-checked' | 'aria-expanded' | 'disabled'
> & {
  title: string;
  subtitle?: string;
  /** Secondary text at the right: a count or the current setting. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a tappable row. Pass null for nothing. */
  trailing?: ReactNode;
  destructive?: boolean;
  /** A semibold title, for a row that heads a card. */
  emphasized?: boolean;
  /** Removes the horizontal padding, for a row whose parent has its own. */
  flush?: boolean;
};

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  destructive,
  emphasized,
  flush,
  ...pressProps
}: ListRowProps) {
  const style = [styles.row, !flush && styles.padded];
  const chevron = pressProps.onPress && <Icon name="chevron-forward" size={18} color="secondary" />;
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={destructive ? 'error' : 'secondary'} />}
      <View style={styles.text}>
        <Text variant={emphasized ? 'bodyStrong' : 'body'} color={destructive ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="caption" color="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!pressProps.onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      style={style}
      pressedStyle={flush ? undefined : styles.pressed}
      {...pressProps}
    >
      {content}
    </Touchable>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card flush>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** A label and its value, as in a table of specifications. */
export function KeyValueRow({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible gap="lg" align="flex-start" justify="space-between">
      <Text color="secondary" style={styles.key}>
        {label}
      </Text>
      <Text variant="bodyStrong" align="right" selectable style={styles.text}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  padded: { paddingHorizontal: spacing.lg },
  pressed: { backgroundColor: colors.cardPressed },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
  key: { maxWidth: '55%' },
});
