import type { Locator } from '@playwright/test';

const DRAG_STEP_COUNT = 12;

/** Drags from the centre of `target`, once it has stopped moving, by `offset` in CSS pixels. */
export async function dragPointer(target: Locator, offset: { x?: number; y?: number }): Promise<void> {
  const { mouse } = target.page();
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2 + (offset.x ?? 0), y + height / 2 + (offset.y ?? 0), { steps: DRAG_STEP_COUNT });
  await mouse.up();
}
