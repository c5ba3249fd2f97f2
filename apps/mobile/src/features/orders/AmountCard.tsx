import { KIND_LABELS } from './orderText';
import { calculateBalance, type PaymentTerms } from './paymentTerms';
import type { OrderKind } from './queries';
import { HeroCard } from '../../components/ui/Card';
import { KeyValueRow } from '../../components/ui/ListRow';
import { Divider } from '../../components/ui/Section';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { getHomeCurrency } from '../../formatting/locale';
import { formatPrice } from '../../formatting/prices';

type AmountCardProps = { kind: OrderKind; terms: PaymentTerms; showBalance?: boolean };

export function AmountCard({ kind, terms, showBalance = true }: AmountCardProps) {
  const { amount, price, currency } = terms;
  return (
    <HeroCard>
      <Stack accessible gap="xs">
        <Text variant="label" color="secondary">
          {KIND_LABELS[kind]}
        </Text>
        <Row wrap align="baseline">
          <Text variant="display" color="accentText">
            {formatPrice(amount, currency)}
          </Text>
          {/* The symbol of any other currency names it already. */}
          {currency === getHomeCurrency() && <Text color="secondary">{currency}</Text>}
        </Row>
      </Stack>
      {kind === 'deposit' && showBalance && (
        <>
          <Divider />
          <KeyValueRow label="Price" value={formatPrice(price, currency)} />
          <KeyValueRow
            label="Balance owing"
            value={formatPrice(calculateBalance(terms), currency)}
          />
        </>
      )}
    </HeroCard>
  );
}
