import { createNavigationContainerRef, StackActions } from '@react-navigation/native';

import type { DrawerParamList, StackParamList } from './routes';

/** Navigation for code outside a screen, such as a push handler. */
export const navigationRef = createNavigationContainerRef<StackParamList>();

/** Closes any pushed screens and shows a drawer screen. */
export function openDrawerScreen(screen: keyof DrawerParamList): void {
  navigationRef.navigate('Main', { screen }, { pop: true });
}

/**
 * Pushes a screen, unless it is showing with the same params. `navigate` would give the new params
 * to an open screen of that name, and so close the listing or draft that it holds.
 */
export function openStackScreen<Name extends keyof StackParamList>(
  name: Name,
  params?: StackParamList[Name],
): void {
  const route = navigationRef.getCurrentRoute();
  const isOpen = route?.name === name && JSON.stringify(route.params) === JSON.stringify(params);
  if (!isOpen) navigationRef.dispatch(StackActions.push(name, params));
}
