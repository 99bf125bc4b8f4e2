import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../dev/testing/renderApp';
import { createUnavailableBilling } from '../../services/billing';

const PURCHASE_LABEL = 'Subscribe for $29.99 a year';

async function openPaywall(controls) {
  const app = await renderApp({ controls });
  await pressControl('Upgrade');
  return app;
}

describe('plans', () => {
  it('compares the yearly price with the monthly one', async () => {
    await openPaywall();

    expect(
      await screen.findByRole('radio', { name: 'Yearly, $29.99' }),
    ).toHaveTextContent(/Save 58%\$2\.50 a month/);
  });

  it('cannot be purchased while they load', async () => {
    await openPaywall({ storeFault: 'unresponsive' });

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  it('load on Retry after a failure', async () => {
    const { setControls } = await openPaywall({ storeFault: 'unreachable' });
    await screen.findByText('The plans didn’t load');
    await setControls({ storeFault: 'none' });

    await pressControl('Retry');

    expect(await screen.findByText(PURCHASE_LABEL)).toBeOnTheScreen();
  });

  it('are replaced by an explanation in a build without a store', async () => {
    const { adapters } = await renderApp();
    Object.assign(adapters.billing, createUnavailableBilling());

    await pressControl('Upgrade');

    expect(
      await screen.findByText('The store isn’t available'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/^Subscribe/)).toBeNull();
  });
});

describe('purchase', () => {
  it('buys the selected plan', async () => {
    const { controls } = await openPaywall();
    await pressControl('Monthly, $5.99', 'radio');

    await pressControl('Subscribe for $5.99 a month');
    await screen.findByText('Premium is yours');

    expect(controls.getState().subscriptionProductId).toBe('premium.monthly');
  });

  it('returns to the text that the user had typed', async () => {
    await renderApp({
      stores: { usage: { date: '2027-01-15', translationsUsed: 20 } },
    });
    await pressControl('Text', 'tab');
    fireEvent.changeText(
      screen.getByLabelText('Text to translate'),
      'Two teas',
    );
    await pressControl('Translate');

    await pressControl(PURCHASE_LABEL);
    await pressControl('Continue');

    expect(screen.getByLabelText('Text to translate')).toHaveDisplayValue(
      'Two teas',
    );
  });

  it.each([
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'The purchase didn’t go through'],
    ['pending', 'Waiting for approval'],
  ])('explains the outcome %s', async (purchaseOutcome, expectedTitle) => {
    await openPaywall({ purchaseOutcome });

    await pressControl(PURCHASE_LABEL);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('ignores a second press while the store is busy', async () => {
    const { adapters } = await openPaywall();
    const purchase = jest
      .spyOn(adapters.billing, 'purchase')
      .mockReturnValue(new Promise(() => {}));

    await pressControl(PURCHASE_LABEL);
    await pressControl('Waiting for the store…');

    expect(purchase).toHaveBeenCalledTimes(1);
  });
});

it.each(['none', 'expired'])(
  'finds nothing to restore when the subscription is %s',
  async subscription => {
    await openPaywall({ subscription });

    await pressControl('Restore purchases');

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  },
);

it('says that Conversation mode opened it', async () => {
  await renderApp();

  await pressControl(/^Conversation/);

  expect(
    await screen.findByText(/^Conversation mode is part of Premium/),
  ).toBeOnTheScreen();
});

it.each([
  ['Terms', /free for 20 translations and 3 scans a day/],
  ['Privacy', /only to be translated, and are not kept/],
])('opens the text of %s', async (name, expectedText) => {
  await openPaywall();

  await pressControl(name, 'link');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
