/** The browser's bottom sheet takes no label, so its dialog is named after the heading inside it. */
export function nameSheetDialogs(): void {
  const observer = new MutationObserver(() => {
    const dialog = document.querySelector('[data-vaul-drawer]');
    dialog?.setAttribute('aria-label', dialog.querySelector('[role="heading"]')?.textContent ?? '');
  });
  observer.observe(document.body, { childList: true });
}
