import { createContext, type ReactNode, use, useCallback, useState } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Button } from './Button';
import { Card } from './Card';
import { Stack } from './Stack';
import { Text } from './Text';
import { colors, radii, spacing } from '../../theme/theme';

type ConfirmationOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;
type PendingConfirmation = ConfirmationOptions & { resolve: (isConfirmed: boolean) => void };

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that opens the dialog and resolves to the user's choice. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (!requestConfirmation) throw new Error('useConfirmation requires a ConfirmationProvider');
  return requestConfirmation;
}

export function ConfirmationProvider({ children }: { children: ReactNode }) {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setPending({ ...options, resolve }));
  }, []);

  const settle = (isConfirmed: boolean) => {
    pending?.resolve(isConfirmed);
    setPending(null);
  };

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pending && <ConfirmationDialog options={pending} onSettle={settle} />}
    </ConfirmationContext>
  );
}

type ConfirmationDialogProps = {
  options: ConfirmationOptions;
  onSettle: (isConfirmed: boolean) => void;
};

function ConfirmationDialog({ options, onSettle }: ConfirmationDialogProps) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive } = options;
  const cancel = () => onSettle(false);

  const dialog = (
    <ScrollView style={styles.scrim} contentContainerStyle={styles.container}>
      <Card accessibilityViewIsModal onAccessibilityEscape={cancel} style={styles.dialog}>
        <Stack gap="sm">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {message ? <Text color="secondary">{message}</Text> : null}
        </Stack>
        <Stack gap="sm">
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            onPress={() => onSettle(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={cancel} />
        </Stack>
      </Card>
    </ScrollView>
  );

  // iOS cannot present a Modal beside an open Sheet, which is a Modal too.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{dialog}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={cancel}
    >
      {dialog}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
});
