const MAX_TAP_DISTANCE = 10;

/**
 * Discards the click that a browser sends at the end of a mouse drag. On a phone, a scroll or a
 * swipe cancels the press of the control on which it began.
 */
export function blockClicksAfterDrag(): void {
  let pressPoint = {x: 0, y: 0};
  window.addEventListener('pointerdown', ({x, y}) => (pressPoint = {x, y}), {capture: true});
  window.addEventListener(
    'click',
    event => {
      // `detail` is 0 for a click from the keyboard or a script.
      const distance = Math.hypot(event.x - pressPoint.x, event.y - pressPoint.y);
      if (event.detail > 0 && distance > MAX_TAP_DISTANCE) {
        event.stopPropagation();
      }
    },
    {capture: true},
  );
}
