import { fitText } from './textFit';

it('keeps the maximum size for a text that fits', () => {
  expect(fitText('Tea', { width: 200, height: 60 }, 40).fontSize).toBe(40);
});

it('wraps at a space before it shrinks', () => {
  expect(fitText('Lentil soup', { width: 150, height: 100 }, 40)).toMatchObject(
    { fontSize: 40, height: 96 },
  );
});

it('shrinks a long word instead of breaking it', () => {
  expect(
    fitText('Announcement', { width: 150, height: 500 }, 40).fontSize,
  ).toBeLessThan(20);
});

it('wraps Japanese between characters', () => {
  expect(fitText('レンズ豆のスープ', { width: 190, height: 100 }, 40)).toEqual({
    fontSize: 40,
    width: 184,
    height: 96,
  });
});

it('returns a positive size for an empty box', () => {
  expect(fitText('Tea', { width: 0, height: 0 }, 40).fontSize).toBeGreaterThan(
    0,
  );
});
