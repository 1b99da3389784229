export async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags by the middle, to wherever `destination` says from there. */
export async function drag(locator, destination) {
  const { mouse } = locator.page();
  // Waits until it has stopped moving.
  await locator.hover();
  const from = await middleOf(locator);
  const to = { ...from, ...destination(from) };
  await mouse.move(from.x, from.y);
  await mouse.down();
  await mouse.move(to.x, to.y, { steps: 3 });
  // On the web, Gesture Handler skips a move that crosses the handle's edge, so come to rest as a hand does.
  await mouse.move(to.x, to.y, { steps: 3 });
  await mouse.up();
}
