/** A field that was left keeps its caret, which Chromium then searches the page for several times a tap. */
export function dropStaleCarets(): void {
  addEventListener('touchstart', () => {
    const typing = document.activeElement?.matches('input, textarea');
    if (!typing && getSelection()?.isCollapsed) getSelection()?.empty();
  });
}
