import type { ReactNode } from 'react';
import { object, string } from 'yup';

import { enqueueSavedSearchChange, type SavedSearch } from './queries';
import { TextField } from '../../components/ui/form/fields';
import { Form, FormError, SubmitButton } from '../../components/ui/form/Form';
import { useForm } from '../../components/ui/form/useForm';
import { Sheet } from '../../components/ui/Sheet';
import { joinDetails } from '../../formatting/text';

const NAME_MAX_LENGTH = 60;
const validationSchema = object({ name: string().trim().required('Enter a name') });

type SavedSearchSheetProps = {
  title: string;
  search: SavedSearch;
  onClose: () => void;
  /** Shown under the name. */
  children?: ReactNode;
};

/** Renames a saved search. Mount it to open it. */
export function SavedSearchSheet({ title, search, onClose, children }: SavedSearchSheetProps) {
  const form = useForm({
    initialValues: { name: search.name },
    validationSchema,
    async onSubmit(values) {
      const name = values.name.trim();
      if (name !== search.name) await enqueueSavedSearchChange(search, { name });
      onClose();
    },
  });

  return (
    <Form form={form}>
      <Sheet visible title={title} onClose={onClose} footer={<SubmitButton label="Done" />}>
        <TextField
          name="name"
          label="Name"
          hint={joinDetails(search.filter_labels)}
          maxLength={NAME_MAX_LENGTH}
          returnKeyType="done"
          onSubmitEditing={() => void form.submitForm()}
        />
        {children}
        <FormError />
      </Sheet>
    </Form>
  );
}
