import fc from 'fast-check';

import { createBlock } from '../../../dev/testing/scans';
import { createProjection, getImageBounds } from './geometry';
import { layOutLabels } from './labels';

const IMAGE = { width: 1200, height: 1600 };
const LONG_TEXT = 'Aubergine stuffed with onion and tomato';

const createItem = (box, translatedText = LONG_TEXT) =>
  createBlock('Yemek', box, { translatedText });
const createUnchanged = (text, box) =>
  createBlock(text, box, { translatedText: text });

it('gives a short translation the box of its original', () => {
  const [label] = layOutLabels(
    [createItem([200, 400, 300, 60, -7], 'Tea')],
    IMAGE,
  );

  expect(label.box).toEqual({
    x: 200,
    y: 400,
    width: 300,
    height: 60,
    angle: -7,
  });
});

it('leaves unchanged blocks uncovered', () => {
  const blocks = [
    createUnchanged('120 ₺', [800, 400, 140, 60]),
    createUnchanged('Fish soup', [200, 470, 200, 50]),
  ];

  expect(layOutLabels(blocks, IMAGE)).toEqual([null, null]);
});

it('extends a long translation into free space instead of shrinking it', () => {
  const [label] = layOutLabels([createItem([500, 400, 120, 50])], IMAGE);

  expect(label.fontSize).toBe(33);
});

it('stops before the price on its line', () => {
  const [label] = layOutLabels(
    [
      createItem([200, 400, 200, 60]),
      createUnchanged('120 ₺', [700, 400, 140, 60]),
    ],
    IMAGE,
  );

  expect(getImageBounds(label.box).right).toBeLessThan(700);
});

it('stops above an unchanged line', () => {
  const blocks = [
    createItem([200, 400, 200, 60], LONG_TEXT.repeat(3)),
    createUnchanged('Fish soup', [200, 465, 300, 50]),
  ];

  const [label] = layOutLabels(blocks, IMAGE);

  expect(getImageBounds(label.box).bottom).toBeLessThan(465);
});

it('keeps the left edge of a column', () => {
  const [label] = layOutLabels(
    [createItem([200, 400, 200, 60]), createItem([200, 520, 400, 60])],
    IMAGE,
  );

  expect(label.box.x).toBeCloseTo(200);
});

it('shares the gap between two columns', () => {
  const [first, second] = layOutLabels(
    [createItem([100, 400, 200, 60]), createItem([700, 400, 200, 60])],
    IMAGE,
  );

  expect(getImageBounds(first.box).right).toBeLessThan(second.box.x);
});

it('gives lines of one printed size one font size', () => {
  const [first, second] = layOutLabels(
    [
      createItem([200, 400, 300, 63], 'Soup'),
      createItem([200, 520, 300, 70], 'Tea'),
    ],
    IMAGE,
  );

  expect(first.fontSize).toBe(second.fontSize);
});

it('stays inside the image at its right edge', () => {
  const [label] = layOutLabels([createItem([1050, 400, 140, 60])], IMAGE);

  expect(getImageBounds(label.box).right).toBeLessThanOrEqual(1200);
});

it('stays inside the image with vertical text', () => {
  const [label] = layOutLabels([createItem([500, 1480, 140, 60, 90])], IMAGE);

  expect(getImageBounds(label.box).bottom).toBeLessThanOrEqual(1600);
});

it('covers its original in any arrangement', () => {
  const createRange = (min, max) => fc.integer({ min, max });
  const anyBox = fc.tuple(
    createRange(0, 1200),
    createRange(0, 1600),
    createRange(5, 600),
    createRange(5, 200),
    createRange(-180, 180),
  );

  fc.assert(
    fc.property(fc.array(anyBox), boxes => {
      const blocks = boxes.map(box => createItem(box));
      layOutLabels(blocks, IMAGE).forEach(({ box }, index) => {
        const { left, right, top, bottom } = createProjection(box)(
          blocks[index].box,
        );
        expect(Math.max(-left, right)).toBeLessThan(box.width / 2 + 0.01);
        expect(Math.max(-top, bottom)).toBeLessThan(box.height / 2 + 0.01);
      });
    }),
  );
});
