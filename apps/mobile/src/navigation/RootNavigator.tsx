import { createDrawerNavigator } from '@react-navigation/drawer';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AccountScope } from './AccountScope';
import { DrawerMenu } from './DrawerMenu';
import { drawerScreens } from './drawerScreens';
import { stackScreens } from './stackScreens';
import { colors, sizes } from '../theme/theme';

// The screen definitions are typed by route, so the navigators that loop over them need not be.
const Drawer = createDrawerNavigator();
const Stack = createNativeStackNavigator();

const DRAWER_WIDTH_FRACTION = 0.86;

function renderInAccountScope({ children }: { children: ReactElement }) {
  return <AccountScope>{children}</AccountScope>;
}

function DrawerNavigator() {
  const { width } = useWindowDimensions();
  return (
    <Drawer.Navigator
      initialRouteName="Home"
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: 'Close menu',
        drawerStyle: {
          width: Math.min(sizes.drawerMaxWidth, width * DRAWER_WIDTH_FRACTION),
          backgroundColor: colors.sheet,
        },
      }}
    >
      {Object.entries(drawerScreens).map(([name, { component }]) => (
        <Drawer.Screen
          key={name}
          name={name}
          component={component as never}
          layout={renderInAccountScope}
        />
      ))}
    </Drawer.Navigator>
  );
}

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Main" component={DrawerNavigator} />
      {Object.entries(stackScreens).map(([name, { component, options }]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as never}
          layout={renderInAccountScope}
          options={options}
        />
      ))}
    </Stack.Navigator>
  );
}
