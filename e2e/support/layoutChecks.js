// These functions run in the page, so each is self-contained.

/** Lists the texts of the focused screen that leave a box that holds them, or overlap other text. */
export function findClippedTexts() {
  const TOLERANCE = 2;
  const root = document.querySelector('[role="dialog"]') ?? document.body;
  const texts = [...root.querySelectorAll('[dir="auto"], [dir="ltr"]')]
    .filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"], [inert]'),
    )
    .filter(
      (element) =>
        element.tagName !== 'SPAN' &&
        [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE),
    );

  const defects = [];
  const boxesByScroller = new Map();
  for (const text of texts) {
    const box = text.getBoundingClientRect();
    let isDefective =
      text.scrollWidth > text.clientWidth + TOLERANCE ||
      text.scrollHeight > text.clientHeight + TOLERANCE;
    let ancestor = text;
    while (ancestor !== root && ancestor.dataset.testid !== 'toast') {
      ancestor = ancestor.parentElement;
      const { overflowY, display } = getComputedStyle(ancestor);
      if (display === 'contents') continue;
      const { left, right, bottom } = ancestor.getBoundingClientRect();
      isDefective ||= box.left < left - TOLERANCE || box.right > right + TOLERANCE;
      if (['auto', 'scroll'].includes(overflowY)) break;
      isDefective ||= box.bottom > bottom + TOLERANCE;
    }
    const otherBoxes = boxesByScroller.get(ancestor) ?? [];
    isDefective ||= otherBoxes.some(
      (other) =>
        Math.min(box.right, other.right) - Math.max(box.left, other.left) > TOLERANCE &&
        Math.min(box.bottom, other.bottom) - Math.max(box.top, other.top) > TOLERANCE,
    );
    boxesByScroller.set(ancestor, [...otherBoxes, box]);
    if (isDefective) defects.push(text.textContent.slice(0, 60));
  }
  return defects;
}

/** Lists the visible controls that are smaller than 44 points in either direction. */
export function findSmallTargets() {
  const MIN_SIZE = 43.5;
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'searchbox'];
  return [...document.querySelectorAll(roles.map((role) => `[role="${role}"]`).join())]
    .filter((control) => control.checkVisibility())
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < MIN_SIZE)
    .map((control) => control.ariaLabel ?? control.textContent);
}
