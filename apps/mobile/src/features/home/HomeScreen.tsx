import { HeroCard } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { Wordmark } from '../../components/ui/Wordmark';

export function HomeScreen() {
  return (
    <Screen titleContent={<Wordmark />}>
      <HeroCard>
        <Text variant="title" role="heading">
          Find your next truck
        </Text>
      </HeroCard>
    </Screen>
  );
}
