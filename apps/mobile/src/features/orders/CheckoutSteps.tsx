import type { OrderKind } from './queries';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Stack } from '../../components/ui/Stack';

export function CheckoutSteps({ kind }: { kind: OrderKind }) {
  return (
    <Card>
      <Section title="What happens next">
        <Stack gap="none">
          <ListRow
            flush
            leading={<IconTile icon="lock-closed-outline" />}
            title="We hold it for you"
            subtitle="No one else can pay while your checkout is open."
          />
          <ListRow
            flush
            leading={<IconTile icon="wallet-outline" />}
            title="You pay Haulyard"
            subtitle="Checkout opens in your browser. Inspect and check the PPSR before you pay."
          />
          <ListRow
            flush
            leading={<IconTile icon="call-outline" />}
            title="You arrange the handover"
            subtitle={
              kind === 'deposit'
                ? 'We swap your contact details, and you pay the seller the balance.'
                : 'We swap your contact details and mark the listing sold.'
            }
          />
        </Stack>
      </Section>
    </Card>
  );
}
