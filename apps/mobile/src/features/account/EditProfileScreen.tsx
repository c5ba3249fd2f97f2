import { useNavigation } from '@react-navigation/native';

import { ProfileBoundary } from './ProfileBoundary';
import { type Profile, PROFILE_RESOURCE_KEY, useProfileSaver } from './queries';
import { Card } from '../../components/ui/Card';
import { PhoneField, TextField } from '../../components/ui/form/fields';
import { FormScreen } from '../../components/ui/form/FormScreen';
import { formatPhoneInput } from '../../components/ui/form/phoneMask';
import { useForm } from '../../components/ui/form/useForm';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { OutboxRefusals } from '../../services/outbox/OutboxRefusals';

const TITLE = 'Your details';

export function EditProfileScreen() {
  return (
    <ProfileBoundary title={TITLE}>
      {(profile) => <ProfileForm profile={profile} />}
    </ProfileBoundary>
  );
}

function ProfileForm({ profile }: { profile: Profile }) {
  const navigation = useNavigation();
  const saveProfile = useProfileSaver();
  const form = useForm({
    initialValues: { name: profile.name, phone: formatPhoneInput(profile.phone) },
    async onSubmit(values) {
      await saveProfile(values);
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={TITLE} submitLabel="Save">
      <OutboxRefusals resourceKey={PROFILE_RESOURCE_KEY} />
      <Card>
        <TextField
          name="name"
          label="Name"
          autoComplete="name"
          autoCapitalize="words"
          maxLength={100}
        />
        <PhoneField
          optional
          name="phone"
          label="Phone"
          placeholder="0412 345 678"
          hint="Buyers can call this number from your private listings. Outside Australia and New Zealand, start with + and the country code."
        />
      </Card>
      <RowGroup>
        <ListRow icon="mail-outline" title={profile.email} subtitle="You sign in with this email" />
      </RowGroup>
    </FormScreen>
  );
}
