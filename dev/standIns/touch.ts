const TAP_SLOP_PX = 10;

/** A finger that has swiped a row does not also tap it, but a mouse that has dragged one clicks. */
export function ignoreClicksAfterDrags(): void {
  let pressedAt = { x: 0, y: 0 };

  function notePress({ x, y }: PointerEvent): void {
    pressedAt = { x, y };
  }

  function stopIfDragged(click: MouseEvent): void {
    const isFromPointer = click.detail > 0;
    const distancePx = Math.hypot(click.x - pressedAt.x, click.y - pressedAt.y);
    if (isFromPointer && distancePx > TAP_SLOP_PX) click.stopPropagation();
  }

  window.addEventListener('pointerdown', notePress, { capture: true });
  window.addEventListener('click', stopIfDragged, { capture: true });
}
