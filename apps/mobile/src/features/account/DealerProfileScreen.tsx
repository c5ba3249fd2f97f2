import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import {
  createInitialValues,
  buildRequestBody,
  type DealerFormValues,
  dealerFormSchema,
} from './dealerForm';
import { ProfileBoundary } from './ProfileBoundary';
import { type Profile, profileQueryOptions } from './queries';
import { YardFields } from './YardFields';
import { Banner } from '../../components/ui/Banner';
import { Checkbox } from '../../components/ui/Checkbox';
import { FieldFrame } from '../../components/ui/FieldFrame';
import { FieldCard } from '../../components/ui/form/FieldCard';
import { PhoneField, TextField } from '../../components/ui/form/fields';
import { FormField } from '../../components/ui/form/FormField';
import { FormScreen } from '../../components/ui/form/FormScreen';
import { useForm } from '../../components/ui/form/useForm';
import { Stack } from '../../components/ui/Stack';
import { useToast } from '../../components/ui/Toast';
import { api } from '../../services/api/client';
import { useCatalog } from '../../services/catalog';
import { DealerLogoPicker } from '../media/DealerLogoPicker';

const TITLE = 'Dealer profile';

export function DealerProfileScreen() {
  return (
    <ProfileBoundary title={TITLE}>{(profile) => <DealerForm profile={profile} />}</ProfileBoundary>
  );
}

function DealerForm({ profile }: { profile: Profile }) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const form = useForm({
    initialValues: createInitialValues(profile),
    validationSchema: dealerFormSchema,
    async onSubmit(values) {
      const dealer = await api.put('/me/dealer', { body: buildRequestBody(values) });
      queryClient.setQueryData(
        profileQueryOptions.queryKey,
        (cachedProfile) => cachedProfile && { ...cachedProfile, role: 'dealer' as const, dealer },
      );
      showToast({ message: 'Dealer profile saved' });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={TITLE}
      submitLabel={profile.dealer ? 'Save' : 'Create dealer profile'}
    >
      {!profile.dealer && (
        <Banner
          tone="accent"
          icon="business-outline"
          message="Dealers get a public page, spreadsheet import and buyers’ want-to-buy requests. Your listings will show your business name."
        />
      )}
      {profile.dealer && (
        <DealerLogoPicker
          businessName={profile.dealer.business_name}
          logoUrl={profile.dealer.logo_url}
        />
      )}
      {profile.dealer?.is_verified && (
        <Banner
          icon="shield-checkmark-outline"
          message="Changing your business name, phone or yard address removes your Verified badge until we check it again."
        />
      )}
      <FieldCard title="Business">
        <TextField
          name="business_name"
          label="Business name"
          autoComplete="organization"
          autoCapitalize="words"
          maxLength={100}
        />
        <PhoneField name="phone" label="Sales phone" />
        <CategoriesField />
      </FieldCard>
      <FieldCard title="Yard">
        <YardFields />
      </FieldCard>
    </FormScreen>
  );
}

function CategoriesField() {
  const { data: catalog } = useCatalog();
  return (
    <FormField<DealerFormValues['categories']> name="categories">
      {({ value: categories, error, setValue }) => (
        <FieldFrame
          label="What you sell"
          hint="You’ll see buyer requests in these categories."
          error={error}
        >
          <Stack gap="none">
            {catalog?.categories.map(({ slug, label }) => (
              <Checkbox
                key={slug}
                label={label}
                value={categories.includes(slug)}
                onChange={(isChecked) =>
                  setValue(
                    isChecked
                      ? [...categories, slug]
                      : categories.filter((category) => category !== slug),
                  )
                }
              />
            ))}
          </Stack>
        </FieldFrame>
      )}
    </FormField>
  );
}
