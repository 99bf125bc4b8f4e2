import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const LATE_EVENING = {
  now: new Date(2027, 0, 15, 23, 59),
  stores: {
    usage: { date: '2027-01-15', translationsUsed: 3, imageScansUsed: 2 },
  },
};

it('shows the remaining quota', async () => {
  await renderApp(LATE_EVENING);

  expect(
    screen.getByText('17 translations and 1 scan left today'),
  ).toBeOnTheScreen();
});

it('resets the quota at midnight while the app is open', async () => {
  await renderApp(LATE_EVENING);

  await advanceTime(60_000);

  expect(
    screen.getByText('20 translations and 3 scans left today'),
  ).toBeOnTheScreen();
});

it('resets the quota when the app resumes on the next day', async () => {
  const { setControls } = await renderApp(LATE_EVENING);
  await setControls({ isForeground: false });
  jest.setSystemTime(new Date(2027, 0, 16, 8));

  await setControls({ isForeground: true });

  expect(
    screen.getByText('20 translations and 3 scans left today'),
  ).toBeOnTheScreen();
});

it('marks two tiles as premium for a free user', async () => {
  await renderApp();

  expect(screen.getAllByHintText('Premium')).toHaveLength(2);
});

it('offers no upgrade to a premium user', async () => {
  await renderApp({ controls: { subscription: 'active' } });

  expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull();
});

it('is in Turkish on a Turkish phone', async () => {
  await renderApp({ controls: { languageTag: 'tr-TR' } });

  expect(
    screen.getByRole('button', { name: 'Kaynak dil: Türkçe' }),
  ).toBeOnTheScreen();
});
