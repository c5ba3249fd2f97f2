import type { ReactNode } from 'react';

import { Card } from '../../../components/ui/Card';
import { Section } from '../../../components/ui/Section';
import { Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';

type FieldCardProps = { title: string; optional?: boolean; children: ReactNode };

export function FieldCard({ title, optional, children }: FieldCardProps) {
  const optionalLabel = optional && (
    <Text variant="caption" color="secondary">
      Optional
    </Text>
  );
  return (
    <Card>
      <Section title={title} trailing={optionalLabel}>
        <Stack gap="lg">{children}</Stack>
      </Section>
    </Card>
  );
}
