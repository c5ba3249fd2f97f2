import { Children, type ReactNode } from 'react';

import { Row, Stack } from '../../../components/ui/Stack';
import { useIsTextLarge } from '../../../components/ui/textScale';

/** Two short fields side by side, or one above the other with large text. */
export function FieldPair({ children }: { children: ReactNode }) {
  if (useIsTextLarge()) return children;
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, (field) => (
        <Stack fill>{field}</Stack>
      ))}
    </Row>
  );
}
