import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { object, string } from 'yup';

import { useCreateApiKey } from './queries';
import { Banner } from '../../../components/ui/Banner';
import { Button, type ButtonProps } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { TextField } from '../../../components/ui/form/fields';
import { Form, FormError, SubmitButton } from '../../../components/ui/form/Form';
import { useForm } from '../../../components/ui/form/useForm';
import { Sheet } from '../../../components/ui/Sheet';
import { Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { getServerUrl } from '../../../services/api/client';

const validationSchema = object({
  name: string().trim().required('Name the system that will use it'),
});

function buildUploadCommand(secret: string): string {
  return `curl --fail-with-body -H "Authorization: Api-Key ${secret}" -F file=@stock.csv ${getServerUrl()}/api/v1/me/stock-imports`;
}

export function NewKeySheet({ onClose }: { onClose: () => void }) {
  const creation = useCreateApiKey();
  const form = useForm({
    initialValues: { name: '' },
    validationSchema,
    onSubmit: ({ name }) => creation.mutateAsync(name),
  });
  const secret = creation.data?.secret;

  return (
    <Sheet visible title={secret ? 'Your new key' : 'Create a key'} onClose={onClose}>
      {secret ? (
        <>
          <Banner tone="warning" message="Copy it now. We can’t show it again." />
          <Card>
            <Text selectable variant="bodyStrong">
              {secret}
            </Text>
          </Card>
          <Stack gap="sm">
            <CopyButton label="Copy key" text={secret} />
            <CopyButton
              variant="secondary"
              label="Copy upload command"
              text={buildUploadCommand(secret)}
            />
          </Stack>
        </>
      ) : (
        <Form form={form}>
          <TextField autoFocus name="name" label="Name" placeholder="Office PC" maxLength={60} />
          <FormError />
          <SubmitButton label="Create key" />
        </Form>
      )}
    </Sheet>
  );
}

function CopyButton({ text, label, ...props }: ButtonProps & { text: string }) {
  const [isCopied, setIsCopied] = useState(false);
  return (
    <Button
      {...props}
      icon={isCopied ? 'checkmark' : 'copy-outline'}
      label={isCopied ? 'Copied' : label}
      onPress={() => void setStringAsync(text).then(setIsCopied)}
    />
  );
}
