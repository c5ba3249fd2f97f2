/** Runs the hooks that last as long as the app. It is inside every provider, and draws nothing. */
export function AppEffects() {
  return null;
}
