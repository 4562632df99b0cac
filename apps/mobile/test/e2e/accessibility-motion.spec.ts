import { buildProductInsert } from '@spineout/logic/dev/sample-rows';
import { pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const FRAME_COUNT = 20;

/** Counts the distinct positions of the element with `role` in its first frames inside the window. */
function countPositions(page, role) {
  return page.evaluate(
    async ([selector, frameCount]) => {
      const positions = [];
      while (positions.length < frameCount) {
        await new Promise(requestAnimationFrame);
        const top = document.querySelector(selector)?.getBoundingClientRect().top;
        if (top < window.innerHeight) positions.push(top);
      }
      return new Set(positions).size;
    },
    [`[role="${role}"]`, FRAME_COUNT],
  );
}

for (const [name, role, buttonName] of [
  ['sheet', 'dialog', 'Adjust'],
  ['toast', 'status', 'Sell one'],
]) {
  test(`a ${name} appears without moving under reduced motion`, async ({ openDevice, store }) => {
    await store.pushItems([buildProductInsert({ title: 'Emma' })]);
    const { page, signIn } = await openDevice({ reducedMotion: 'reduce' });
    await signIn(store.admin);
    await pressButton(page, /^Emma/);

    const [positionCount] = await Promise.all([
      countPositions(page, role),
      pressButton(page, buttonName),
    ]);

    expect(positionCount).toBe(1);
  });
}
