import { useNavigation } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { EditorActionsButton } from './EditorActionsButton';
import { EditorFooter } from './EditorFooter';
import { EditorNotices } from './EditorNotices';
import { useHasUnsavedValues } from './form/unsavedValues';
import { DetailsStep } from './steps/DetailsStep';
import { PriceStep } from './steps/PriceStep';
import { ReviewStep } from './steps/ReviewStep';
import { type ErrorName, getFieldStep, listErrors, type Step, STEPS } from './steps/steps';
import { StepTabs } from './steps/StepTabs';
import { type ListingEditorOptions, useListingEditor } from './useListingEditor';
import { FieldRegistryContext, Form, FormError } from '../../components/ui/form/Form';
import { Screen } from '../../components/ui/Screen';
import { useToast } from '../../components/ui/Toast';
import { useHardwareBack } from '../../navigation/useHardwareBack';
import { MediaStep } from '../media/MediaStep';
import { isLive, type LocalListing } from '../myListings/ownListing';

/** `fieldName` is the field to bring into view when the step opens. */
type EditorPosition = { step: Step; fieldName?: ErrorName };

function describeSaveState(listing: LocalListing, hasUnsavedValues: boolean): string {
  if (listing.syncState === 'refused') return 'Not saved';
  if (hasUnsavedValues && isLive(listing)) return 'Unsaved changes';
  if (listing.syncState === 'waiting') return 'Waiting to sync';
  if (hasUnsavedValues) return 'Saved on this phone';
  if (listing.isPublishDeferred) return 'Goes live after its uploads';
  return isLive(listing) ? 'Live' : 'Draft saved';
}

export function ListingForm(props: ListingEditorOptions & { initialStep: Step }) {
  const { listing, media, catalog, profile, isNew, initialStep } = props;
  const navigation = useNavigation();
  const showToast = useToast();
  const editor = useListingEditor(props);
  const hasUnsavedValues = useHasUnsavedValues(listing.id);
  const [position, setPosition] = useState<EditorPosition>({ step: initialStep });
  const [blockedSubmitCount, setBlockedSubmitCount] = useState(0);
  const { step } = position;
  const { form, errors } = editor;

  function openStep(nextStep: Step) {
    Keyboard.dismiss();
    if (nextStep === 'Photos') editor.createDraft();
    editor.revealRejectedFields();
    void editor.saveDraft();
    setPosition({ step: nextStep });
    AccessibilityInfo.announceForAccessibility(
      `${nextStep}, step ${STEPS.indexOf(nextStep) + 1} of ${STEPS.length}`,
    );
  }

  function openField(fieldName: ErrorName) {
    openStep(getFieldStep(fieldName));
    void form.setFieldTouched(fieldName, true);
    setPosition({ step: getFieldStep(fieldName), fieldName });
  }

  function submitForm() {
    const [firstError] = listErrors(errors);
    // Formik's own validation reaches only the fields of the open step.
    if (!firstError || firstError.step === step) void form.submitForm();
    else if (step === 'Review') setBlockedSubmitCount(blockedSubmitCount + 1);
    else openField(firstError.name);
  }

  async function saveDraftAndClose() {
    editor.createDraft();
    await editor.saveDraft();
    navigation.goBack();
    showToast({ message: 'Saved to your drafts' });
  }

  function closeEditor() {
    navigation.goBack();
    if (isLive(listing) && hasUnsavedValues) {
      showToast({ message: 'Your changes are kept here. Buyers see them once you save.' });
    }
  }

  const previousStep = STEPS[STEPS.indexOf(step) - 1];
  useHardwareBack(previousStep ? () => openStep(previousStep) : closeEditor);

  const notices = <EditorNotices listingId={listing.id} step={step} />;
  return (
    <Form form={form}>
      <Screen
        key={step}
        leading="close"
        onLeadingPress={closeEditor}
        compact={listing.make !== ''}
        title={listing.make ? listing.title : 'New listing'}
        subtitle={isNew ? 'Saves as you type' : describeSaveState(listing, hasUnsavedValues)}
        actions={!isNew && <EditorActionsButton listing={listing} />}
        toolbar={<StepTabs step={step} onChange={openStep} />}
        scroll={step !== 'Photos'}
        footer={
          <>
            <FormError />
            <EditorFooter
              step={step}
              isLive={isLive(listing)}
              hasUnsavedValues={hasUnsavedValues}
              isSubmitting={form.isSubmitting}
              isUploading={editor.isUploading}
              onChangeStep={openStep}
              onSubmit={submitForm}
              onDiscardChanges={editor.discardChanges}
              onSaveDraft={saveDraftAndClose}
              onClose={closeEditor}
            />
          </>
        }
      >
        {step !== 'Photos' && notices}
        {step === 'Details' && <DetailsStep catalog={catalog} />}
        {step === 'Photos' && (
          <MediaStep
            listingId={listing.id}
            media={media ?? []}
            isListingActive={isLive(listing)}
            unloadedPhotoCount={media ? 0 : listing.photo_count}
            header={notices}
          />
        )}
        {step === 'Price' && <PriceStep catalog={catalog} profile={profile} />}
        {step === 'Review' && (
          <ReviewStep
            listing={editor.listingWithMedia}
            catalog={catalog}
            errors={errors}
            blockedSubmitCount={blockedSubmitCount}
            contactFields={editor.contactFields}
            failedUploadCount={editor.failedUploadCount}
            isUploading={editor.isUploading}
            onSelectError={openField}
          />
        )}
      </Screen>
      <FieldFocus position={position} />
    </Form>
  );
}

/** Rendered after the step, so that its effect runs once the step's fields have registered. */
function FieldFocus({ position }: { position: EditorPosition }) {
  const fieldRegistry = use(FieldRegistryContext);
  useEffect(() => {
    if (position.fieldName) fieldRegistry?.get(position.fieldName)?.();
  }, [fieldRegistry, position]);
  return null;
}
