import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '../../components/ui/Button';
import type { IconName } from '../../components/ui/Icon';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { useSessionController } from '../../services/session/SessionProvider';
import { useIsSessionExpired, useIsSignedIn, useSessionStore } from '../../store/session';

export function SignInButton(props: Omit<ButtonProps, 'label' | 'onPress' | 'busy'>) {
  const { signIn } = useSessionController();
  const isExchangingCode = useSessionStore((state) => state.isExchangingCode);
  const label = useIsSessionExpired() ? 'Sign in again' : 'Sign in or register';
  return <Button label={label} busy={isExchangingCode} onPress={() => void signIn()} {...props} />;
}

type SignInGateProps = {
  icon: IconName;
  title: string;
  /** What the feature gives a registered user. */
  message: string;
  children: ReactNode;
};

/** Renders `children` for a signed-in user, and otherwise a sign-in that returns to this screen. */
export function SignInGate({ children, ...messageProps }: SignInGateProps) {
  if (useIsSignedIn()) return children;
  return (
    <StatusMessage {...messageProps}>
      <SignInButton style={styles.button} />
    </StatusMessage>
  );
}

const styles = StyleSheet.create({ button: { minWidth: 220 } });
