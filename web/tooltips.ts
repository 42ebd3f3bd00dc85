/** Names a button that shows only an icon, while the mouse rests on it. */
export function showTooltipsIn(root: HTMLElement) {
  root.addEventListener('mouseover', ({ target }) => {
    const button = (target as Element).closest('button');
    if (button) {
      button.title = button.textContent ? '' : (button.ariaLabel ?? '');
    }
  });
}
