/**
 * A phone keeps a covered screen laid out. React Navigation's web stack gives it `display: none`,
 * which makes its lists measure zero and lose their scroll position.
 */
export function keepHiddenScreensLaidOut(): void {
  const style = document.createElement('style');
  style.textContent =
    '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}
