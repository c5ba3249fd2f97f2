import { useBlockedSellers, useUnblockSeller } from './queries';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { TextButton } from '../../components/ui/TextButton';
import { formatDate } from '../../formatting/dates';
import type { StackScreenProps } from '../../navigation/routes';
import { useIsSignedIn } from '../../store/session';
import { SignInGate } from '../account/SignInGate';

export function BlockedSellersScreen({ navigation }: StackScreenProps<'BlockedSellers'>) {
  const isSignedIn = useIsSignedIn();
  const query = useBlockedSellers();
  const { mutate: unblockSeller } = useUnblockSeller();
  return (
    <Screen scroll={!isSignedIn} title="Blocked sellers">
      <SignInGate
        icon="ban-outline"
        title="Choose who you hear from"
        message="Sign in to see the sellers you’ve blocked."
      >
        <PagedList
          query={query}
          subject="this list"
          renderItem={(block) => (
            <Card flush>
              <ListRow
                title={block.seller_name}
                subtitle={`Blocked ${formatDate(block.created_at)}`}
                leading={<Avatar name={block.seller_name} />}
                trailing={
                  <TextButton
                    label="Unblock"
                    aria-label={`Unblock ${block.seller_name}`}
                    onPress={() => unblockSeller(block.id)}
                  />
                }
              />
            </Card>
          )}
          empty={
            <StatusMessage
              icon="ban-outline"
              title="No blocked sellers"
              message="You can block a seller at the bottom of any of their listings."
              action={{ label: 'Go back', onPress: navigation.goBack }}
            />
          }
        />
      </SignInGate>
    </Screen>
  );
}
