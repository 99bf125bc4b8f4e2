import { expect, test } from './support/fixtures';

test('a dragged speech rate is kept after a restart', async ({ phone }) => {
  await phone.launchApp();
  await phone.openScreen('Settings');
  const slider = phone.getControl('Speech rate', 'slider');

  await slider.dragTo(slider, { targetPosition: { x: 1, y: 10 } });
  await phone.restartApp();

  await phone.openScreen('Settings');
  await expect(phone.getText('0.5×')).toBeVisible();
});
