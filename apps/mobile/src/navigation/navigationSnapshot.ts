import type { NavigationState, PartialState } from '@react-navigation/native';

import { navigationRef } from './navigationRef';

export type NavigationSnapshot = PartialState<NavigationState>;

/** Keeps only route names and params: keys mean nothing to the navigators of another process. */
function stripState(state: NavigationState | NavigationSnapshot): NavigationSnapshot {
  return {
    index: state.index,
    routes: state.routes.map(({ name, params, state: nestedState }) =>
      // A navigator's params name the screen that it once opened, and would reopen it.
      nestedState ? { name, state: stripState(nestedState) } : { name, params },
    ),
  };
}

/** Returns the open screens as JSON. */
export function captureNavigation(): NavigationSnapshot {
  const state = navigationRef.getRootState();
  if (!state) throw new Error('captureNavigation was called before the navigator mounted');
  return stripState(state);
}

export function restoreNavigation(snapshot: NavigationSnapshot): void {
  navigationRef.resetRoot(snapshot);
}
