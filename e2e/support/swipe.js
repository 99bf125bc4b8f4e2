/** Drags the element of `locator` to the left. */
export async function swipeLeft(locator) {
  const { mouse } = locator.page();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.move(x + width * 0.7, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * 0.35, y + height / 2, { steps: 10 });
  await mouse.up();
}
