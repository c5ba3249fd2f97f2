import { type Step, STEPS } from './steps/steps';
import { Button } from '../../components/ui/Button';
import { useConfirmation } from '../../components/ui/Confirmation';
import { Row } from '../../components/ui/Stack';

type EditorFooterProps = {
  step: Step;
  isLive: boolean;
  hasUnsavedValues: boolean;
  isSubmitting: boolean;
  isUploading: boolean;
  onChangeStep: (step: Step) => void;
  onSubmit: () => void;
  onDiscardChanges: () => void;
  onSaveDraft: () => void;
  onClose: () => void;
};

export function EditorFooter(props: EditorFooterProps) {
  const { step, isLive, hasUnsavedValues, isSubmitting, onChangeStep, onSubmit } = props;
  const requestConfirmation = useConfirmation();
  const previousStep = STEPS[STEPS.indexOf(step) - 1];
  const nextStep = STEPS[STEPS.indexOf(step) + 1];

  async function discardChanges() {
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      message: 'The listing stays as buyers see it now.',
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
    if (isConfirmed) props.onDiscardChanges();
  }

  if (isLive && hasUnsavedValues) {
    return (
      <Row wrap align="stretch">
        <Button fill variant="secondary" label="Discard" onPress={discardChanges} />
        <Button fill label="Save changes" busy={isSubmitting} onPress={onSubmit} />
      </Row>
    );
  }
  if (!isLive && !nextStep) {
    return (
      <Row wrap align="stretch">
        <Button fill variant="secondary" label="Save draft" onPress={props.onSaveDraft} />
        <Button
          fill
          label={props.isUploading ? 'Publish when ready' : 'Publish'}
          busy={isSubmitting}
          onPress={onSubmit}
        />
      </Row>
    );
  }
  return (
    <Row wrap align="stretch">
      {previousStep && (
        <Button fill variant="secondary" label="Back" onPress={() => onChangeStep(previousStep)} />
      )}
      {nextStep ? (
        <Button fill label="Next" onPress={() => onChangeStep(nextStep)} />
      ) : (
        <Button fill label="Done" onPress={props.onClose} />
      )}
    </Row>
  );
}
