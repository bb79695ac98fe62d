/**
 * The browser's stack hides a covered screen with `display: none`, whereas a phone retains its
 * layout. FlashList then measures every row as 0 high, and mounts them all to fill its window.
 */
export function keepCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent =
    '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}
