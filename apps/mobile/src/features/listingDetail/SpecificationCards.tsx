import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';

import type { ListingDetail } from './queries';
import { listSpecifications } from './specifications';
import { Card } from '../../components/ui/Card';
import { KeyValueRow } from '../../components/ui/ListRow';
import { Divider, Section } from '../../components/ui/Section';
import { Row } from '../../components/ui/Stack';
import { StatTile } from '../../components/ui/StatTile';
import { TextButton } from '../../components/ui/TextButton';
import { useIsTextLarge, useScaledWindowWidth } from '../../components/ui/textScale';
import { useToast } from '../../components/ui/Toast';
import { useHandOffs } from '../../services/device/handOffs';

/** Each country's register of money owing on, and thefts of, vehicles. */
const PPSR_URLS: Partial<Record<ListingDetail['country'], string>> = {
  AU: 'https://www.ppsr.gov.au',
  NZ: 'https://ppsr.companiesoffice.govt.nz',
};
/** In points at the default text size. Narrower, "612,400 km" wraps in a third of the width. */
const MIN_THREE_COLUMN_WIDTH = 375;
const MAX_THREE_COLUMN_VALUE_LENGTH = '612,400 km'.length;

export function FigureTiles({ listing }: { listing: ListingDetail }) {
  const scaledWidth = useScaledWindowWidth();
  const isTextLarge = useIsTextLarge();
  const { tiles } = listSpecifications(listing);
  if (tiles.length === 0) return null;

  const hasThreeColumns =
    scaledWidth >= MIN_THREE_COLUMN_WIDTH &&
    tiles.length !== 4 &&
    tiles.every(({ value }) => value.length <= MAX_THREE_COLUMN_VALUE_LENGTH);
  const columnWidth = hasThreeColumns ? '30%' : '45%';
  return (
    <Row wrap align="stretch">
      {tiles.map((tile) => (
        <View
          key={tile.label}
          style={[styles.tile, { flexBasis: isTextLarge ? '100%' : columnWidth }]}
        >
          <StatTile {...tile} />
        </View>
      ))}
    </Row>
  );
}

export function SpecificationCard({ listing }: { listing: ListingDetail }) {
  const { openWebsite } = useHandOffs();
  const showToast = useToast();
  const ppsrUrl = listing.vin && PPSR_URLS[listing.country];

  const openPpsr = async (url: string) => {
    await setStringAsync(listing.vin);
    showToast({ message: 'VIN copied. Paste it into the PPSR search.' });
    await openWebsite(url);
  };

  return (
    <Card>
      <Section title="Specifications">
        {listSpecifications(listing).rows.map(({ label, value }, index) => (
          <KeyValueRow key={index} label={label} value={value} />
        ))}
        {ppsrUrl ? (
          <>
            <Divider />
            <TextButton
              inline
              icon="shield-checkmark-outline"
              label="Copy VIN and check the PPSR"
              onPress={() => void openPpsr(ppsrUrl)}
              style={styles.ppsrButton}
            />
          </>
        ) : null}
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexDirection: 'row' },
  ppsrButton: { alignSelf: 'flex-start' },
});
