import { fireEvent, screen } from '@testing-library/react-native';

import { seedHistory } from '../../../dev/testing/historyRecords';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

async function openSettings(controls) {
  const app = await renderApp({ controls });
  await pressControl('Settings', 'tab');
  return {
    ...app,
    readSettings: () => JSON.parse(app.storedValues.get('settings')).state,
  };
}

it('plays the sample at the selected speech rate', async () => {
  const { events } = await openSettings();
  fireEvent(screen.getByLabelText('Speech rate'), 'valueChange', 0.699999988);

  await pressControl('Play a sample');

  expect(events.at(-1)).toMatchObject({
    type: 'speakText',
    language: 'en',
    rate: 0.7,
  });
});

it('saves the auto-speak switch', async () => {
  const { readSettings } = await openSettings();

  await pressControl('Speak translations', 'switch');

  expect(readSettings().autoSpeak).toBe(false);
});

it('saves the appearance', async () => {
  const { readSettings } = await openSettings();

  await pressControl('Appearance: System');
  await pressControl('Dark', 'radio');

  expect(readSettings().appearance).toBe('dark');
});

it('applies the appearance to native views', async () => {
  const { controls } = await openSettings();

  await pressControl('Appearance: System');
  await pressControl('Dark', 'radio');

  expect(controls.getState().nativeAppearance).toBe('dark');
});

it('switches the interface language at once', async () => {
  await openSettings();

  await pressControl('App language: System');
  await pressControl('Türkçe', 'radio');

  expect(screen.getByRole('heading', { name: 'Ayarlar' })).toBeOnTheScreen();
});

it('copies the install ID that it shows', async () => {
  const { controls } = await openSettings();

  await pressControl('Copy install ID');

  expect(screen.getByText(/^[\da-f-]{36}$/)).toHaveTextContent(
    controls.getState().clipboardText,
  );
});

it('clears History after confirmation', async () => {
  const { database } = (await openSettings()).adapters;
  await seedHistory(database, { entries: [{}] });

  await pressControl('Clear history');
  await pressControl('Clear all');

  expect(await database.execute('SELECT * FROM translations')).toEqual([]);
});

it('sends a subscriber to the store to manage the subscription', async () => {
  const { events } = await openSettings({ subscription: 'active' });

  await pressControl('Manage subscription');

  expect(events).toContainEqual({
    type: 'openUrl',
    url: 'https://apps.apple.com/account/subscriptions',
  });
});

it('sends a free user to the Paywall', async () => {
  await openSettings();

  await pressControl('Upgrade to Premium');

  expect(await screen.findByText('Yearly')).toBeOnTheScreen();
});

it('credits the models on the About page', async () => {
  await openSettings();

  await pressControl('About Lisan');

  expect(
    screen.getByText('Translation models by Mozilla · MPL-2.0'),
  ).toBeOnTheScreen();
});

describe('the daily notification', () => {
  const toggleNotifications = () =>
    pressControl('Daily language fact', 'switch');

  it('is scheduled once the permission is granted', async () => {
    const { events } = await openSettings();

    await toggleNotifications();

    expect(events.map(({ type }) => type)).toEqual([
      'permissionPrompt',
      'scheduleNotifications',
    ]);
  });

  it('stays off after a denial', async () => {
    await openSettings({ promptAnswer: 'denied' });

    await toggleNotifications();

    expect(
      screen.getByRole('switch', { name: 'Daily language fact' }),
    ).not.toBeChecked();
  });

  it('links to the system settings after a denial', async () => {
    const { events } = await openSettings({ promptAnswer: 'denied' });
    await toggleNotifications();

    await pressControl('Open Settings');

    expect(events.at(-1)).toEqual({ type: 'openSettings' });
  });

  it('starts on return from the system settings with the permission', async () => {
    const { adapters, setControls } = await openSettings({
      notificationsPermission: 'denied',
    });
    await toggleNotifications();

    await setControls({
      isForeground: false,
      notificationsPermission: 'granted',
    });
    await setControls({ isForeground: true });

    expect(adapters.notifications.listPending()).toHaveLength(45);
  });

  it('reports a scheduling failure', async () => {
    const { adapters } = await openSettings();
    jest
      .spyOn(adapters.notifications, 'scheduleNotifications')
      .mockRejectedValue(new Error('scheduler failure'));

    await toggleNotifications();

    expect(
      await screen.findByText('The daily fact couldn’t be updated'),
    ).toBeOnTheScreen();
  });
});
