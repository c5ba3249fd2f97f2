import { useNavigation } from '@react-navigation/native';

import { useBlockSeller } from './queries';
import { useConfirmation } from '../../components/ui/Confirmation';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { getServerUrl } from '../../services/api/client';
import type { Schema } from '../../services/api/types';
import { useHandOffs } from '../../services/device/handOffs';
import { useSignInAction } from '../../services/session/useSignInAction';

type SafetyActionsProps = { listingId: string; seller: Schema<'PublicSeller'> };

export function SafetyActions({ listingId, seller }: SafetyActionsProps) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { openWebsite } = useHandOffs();
  const blockSeller = useSignInAction('blockSeller', useBlockSeller().mutate);

  const confirmBlock = async () => {
    const isConfirmed = await requestConfirmation({
      title: `Block ${seller.name}?`,
      message: 'You won’t see their listings or responses. You can unblock them in Profile.',
      confirmLabel: 'Block',
      destructive: true,
    });
    if (isConfirmed) blockSeller(seller.id);
  };

  return (
    <RowGroup>
      <ListRow
        icon="shield-checkmark-outline"
        title="How to buy safely"
        onPress={() => void openWebsite(`${getServerUrl()}/safe-buying`)}
      />
      <ListRow
        icon="flag-outline"
        title="Report this listing"
        onPress={() => navigation.navigate('ReportListing', { listingId })}
      />
      {seller.is_blocked ? (
        <ListRow
          icon="ban-outline"
          title="You’ve blocked this seller"
          onPress={() => navigation.navigate('BlockedSellers')}
        />
      ) : (
        <ListRow icon="ban-outline" title="Block this seller" onPress={() => void confirmBlock()} />
      )}
    </RowGroup>
  );
}
