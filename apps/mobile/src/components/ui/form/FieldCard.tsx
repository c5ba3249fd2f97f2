import type { ReactNode } from 'react';

import { Card } from '../Card';
import { Section } from '../Section';
import { Stack } from '../Stack';
import { Text } from '../Text';

type FieldCardProps = { title: string; optional?: boolean; children: ReactNode };

/** A titled group of a form's fields. */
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
