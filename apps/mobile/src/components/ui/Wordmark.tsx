import { Row } from './Stack';
import { Text } from './Text';
import { LogoMark } from '../art/LogoMark';

export function Wordmark() {
  return (
    <Row>
      <LogoMark size={30} />
      <Text variant="wordmark" allowFontScaling={false}>
        Haulyard
      </Text>
    </Row>
  );
}
