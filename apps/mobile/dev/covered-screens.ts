/**
 * A phone keeps the layout of a covered screen, but the web stack sets `display: none`.
 * FlashList then measures each row as 0 high, and mounts the whole list.
 */
export function preserveCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}
