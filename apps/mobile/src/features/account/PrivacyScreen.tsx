import { Icon } from '../../components/ui/Icon';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { getServerUrl } from '../../services/api/client';
import { useHandOffs } from '../../services/device/handOffs';

export function PrivacyScreen() {
  const serverUrl = getServerUrl();

  return (
    <Screen title="Privacy and data credits">
      <Section variant="label" title="Your data">
        <RowGroup>
          <ListRow
            icon="heart-outline"
            title="Your watch list is private"
            subtitle="Sellers see how many people are watching, never who."
          />
          <ListRow
            icon="location-outline"
            title="Location only when you ask"
            subtitle="We use it to find stock near you. A private listing shows its town, never your address."
          />
          <ListRow
            icon="camera-outline"
            title="Photos lose their location"
            subtitle="We remove location data from every photo and video before anyone sees it."
          />
          <ListRow
            icon="bug-outline"
            title="Crash reports are anonymous"
            subtitle="They hold no name, email, phone number or position."
          />
        </RowGroup>
      </Section>
      <Section variant="label" title="Policies">
        <RowGroup>
          <LinkRow title="Privacy policy" url={`${serverUrl}/privacy`} />
          <LinkRow title="Terms of use" url={`${serverUrl}/terms`} />
          <LinkRow title="Contact us" url={`${serverUrl}/contact`} />
        </RowGroup>
      </Section>
      <Section variant="label" title="Credits">
        <RowGroup>
          <LinkRow
            title="GeoNames"
            subtitle="Postcode and place data from geonames.org, CC BY 4.0, modified"
            url="https://www.geonames.org"
          />
          <LinkRow
            title="Plus Jakarta Sans and Sora"
            subtitle="Typefaces, SIL Open Font License 1.1"
            url="https://openfontlicense.org"
          />
          <LinkRow title="Ionicons" subtitle="Icons, MIT License" url="https://ionic.io/ionicons" />
        </RowGroup>
      </Section>
    </Screen>
  );
}

function LinkRow({ url, ...rowProps }: { title: string; subtitle?: string; url: string }) {
  const { openWebsite } = useHandOffs();
  return (
    <ListRow
      role="link"
      trailing={<Icon name="open-outline" size={18} color="secondary" />}
      onPress={() => void openWebsite(url)}
      {...rowProps}
    />
  );
}
