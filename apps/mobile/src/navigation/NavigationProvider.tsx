import {
  DarkTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { createLinkingOptions } from './linking';
import { navigationRef } from './navigationRef';
import { colors } from '../theme/theme';

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.page,
    card: colors.sheet,
  },
};

type NavigationProviderProps = { initialState?: InitialState; children: ReactNode };

export function NavigationProvider({ initialState, children }: NavigationProviderProps) {
  const [linking] = useState(createLinkingOptions);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
}
