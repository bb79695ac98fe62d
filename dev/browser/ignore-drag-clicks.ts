const MAX_CLICK_DISTANCE = 16;

/** A mouse drag ends in a click, whereas a swipe on a phone does not press the row under it. */
export function ignoreDragClicks(): void {
  let start = { x: 0, y: 0 };
  document.addEventListener('mousedown', ({ x, y }) => (start = { x, y }), true);
  document.addEventListener(
    'click',
    (event) => {
      // A click from the keyboard has a `detail` of 0, and no position.
      const distance = event.detail === 0 ? 0 : Math.hypot(event.x - start.x, event.y - start.y);
      if (distance > MAX_CLICK_DISTANCE) event.stopPropagation();
    },
    true,
  );
}
