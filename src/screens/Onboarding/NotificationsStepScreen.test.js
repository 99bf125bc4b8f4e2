import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../dev/testing/renderApp';

async function openNotificationsStep(controls) {
  const { events } = await renderApp({ controls, stores: { settings: {} } });
  await pressControl('Continue');
  return { listEventTypes: () => events.map(({ type }) => type) };
}

it('schedules notifications once the user allows them', async () => {
  const { listEventTypes } = await openNotificationsStep();

  await pressControl('Turn on notifications');
  await screen.findByText('Travel tools');

  expect(listEventTypes()).toEqual([
    'permissionPrompt',
    'scheduleNotifications',
  ]);
});

it('shows no system prompt when it is skipped', async () => {
  const { listEventTypes } = await openNotificationsStep();

  await pressControl('Not now');
  await screen.findByText('Travel tools');

  expect(listEventTypes()).toEqual([]);
});

it('continues to Home after a denial', async () => {
  await openNotificationsStep({ promptAnswer: 'denied' });
  await pressControl('Turn on notifications');
  await screen.findByText('Notifications are blocked');

  await pressControl('Continue');

  expect(await screen.findByText('Travel tools')).toBeOnTheScreen();
});
