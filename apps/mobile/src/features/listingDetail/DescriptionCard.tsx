import { useState } from 'react';

import { Card } from '../../components/ui/Card';
import { Section } from '../../components/ui/Section';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';

const COLLAPSED_LINE_COUNT = 8;
/** More than the collapsed lines hold on the widest phone. */
const LONG_TEXT_LENGTH = 500;

export function DescriptionCard({ description }: { description: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!description) return null;

  const isCollapsed = description.length > LONG_TEXT_LENGTH && !isExpanded;
  return (
    <Card>
      <Section title="Description">
        {/* Android does not truncate selectable text (react-native#48921). */}
        <Text
          selectable={!isCollapsed}
          numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
        >
          {description}
        </Text>
        {isCollapsed && (
          <Row>
            <TextButton inline label="Read more" onPress={() => setIsExpanded(true)} />
          </Row>
        )}
      </Section>
    </Card>
  );
}
