import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** A detail that the user may copy, such as an address, beside its icon. */
export function IconCaption({ icon, children }: { icon: IconName; children: string }) {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={18} color="secondary" />
      <Text variant="caption" color="secondary" selectable style={styles.text}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
