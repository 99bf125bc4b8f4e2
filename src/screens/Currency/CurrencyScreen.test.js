import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';

const NOW = new Date(2027, 0, 15, 9, 30);

function createSnapshot({ fetchTime = new Date(2027, 0, 15, 8), rates } = {}) {
  return {
    base: 'USD',
    rates: { USD: 1, EUR: 0.92, TRY: 32.5, JPY: 150, ...rates },
    fetchedAt: fetchTime.toISOString(),
  };
}

async function openCurrencyScreen({
  snapshot = createSnapshot(),
  controls,
} = {}) {
  const app = await renderApp({
    now: NOW,
    controls: { currencyCode: 'EUR', ...controls },
    routes: { '/rates': () => createSnapshot({ rates: { TRY: 46 } }) },
    stores: { rates: { snapshot, downloadedAt: NOW.getTime() } },
  });
  await pressControl('Currency');
  return app;
}

function enterAmount(text) {
  fireEvent.changeText(screen.getByLabelText('Amount'), text);
}

describe('converting', () => {
  it('starts with the device’s currency into lira', async () => {
    await openCurrencyScreen();

    expect(screen.getByText('1 EUR = 35.3261 TRY')).toBeOnTheScreen();
  });

  it('formats the result for the device’s locale', async () => {
    await openCurrencyScreen({ controls: { languageTag: 'de-DE' } });

    expect(screen.getByText('3.532,61')).toBeOnTheScreen();
  });

  it('swaps the currencies', async () => {
    await openCurrencyScreen();

    await pressControl('Swap');

    expect(screen.getByText('2.83')).toBeOnTheScreen();
  });

  it('adds the card fee', async () => {
    await openCurrencyScreen();

    await pressControl('Card fee', 'switch');

    expect(screen.getByText('3,603.26')).toBeOnTheScreen();
  });

  it('shows no result while the card fee is invalid', async () => {
    await openCurrencyScreen();
    await pressControl('Card fee', 'switch');

    fireEvent.changeText(screen.getByLabelText('Card fee percentage'), '101');

    expect(screen.getByLabelText('No result')).toBeOnTheScreen();
  });

  it('lists what round lira prices cost', async () => {
    await openCurrencyScreen();

    expect(screen.getByText('₺5,000')).toBeOnTheScreen();
    expect(screen.getByText('€141.54')).toBeOnTheScreen();
  });

  it('lists what round foreign prices cost on a phone whose currency is the lira', async () => {
    await openCurrencyScreen({ controls: { currencyCode: 'TRY' } });

    expect(screen.getByText('€100')).toBeOnTheScreen();
    expect(screen.getByText('₺3,532.61')).toBeOnTheScreen();
  });

  it('explains a currency that has no rate', async () => {
    await openCurrencyScreen({ controls: { currencyCode: 'HRK' } });

    expect(
      screen.getByText('No rate for HRK. Choose another currency.'),
    ).toBeOnTheScreen();
  });
});

describe('the amount field', () => {
  it.each([
    ['1,250', 'en-US', '1\u2008250'],
    ['1.250', 'de-DE', '1\u2008250'],
    ['1,250', 'de-DE', '1,250'],
    ['12,5', 'en-US', '12.5'],
    ['1,250,000', 'en-US', '1\u2008250\u2008000'],
    ['₺1.250', 'en-US', '1\u2008250'],
  ])('reads the keys %s in %s as %s', async (keys, languageTag, expected) => {
    await openCurrencyScreen({ controls: { languageTag } });
    enterAmount('');

    await userEvent.type(screen.getByLabelText('Amount'), keys);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(expected);
  });

  it('rewrites a pasted price as a plain number on blur', async () => {
    await openCurrencyScreen();
    enterAmount('1.250,50 TL');

    fireEvent(screen.getByLabelText('Amount'), 'blur');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1 250.50');
  });

  it('keeps the remaining digits whole when a grouped digit is deleted', async () => {
    await openCurrencyScreen();
    enterAmount('1250');

    enterAmount(screen.getByLabelText('Amount').props.value.slice(0, -1));

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('125');
  });

  it('converts an amount that ends in its separator', async () => {
    await openCurrencyScreen();

    enterAmount('12,');

    expect(screen.getByText('423.91')).toBeOnTheScreen();
  });

  it('shows an error and no result for text that is not a number', async () => {
    await openCurrencyScreen();

    enterAmount('10-20');

    expect(screen.getByText('Enter one number, in digits.')).toBeOnTheScreen();
    expect(screen.getByLabelText('No result')).toBeOnTheScreen();
  });
});

describe('the age of the rates', () => {
  it.each([
    ['Updated today, 08:00', new Date(2027, 0, 15, 8)],
    ['Updated yesterday, 23:00', new Date(2027, 0, 14, 23)],
    ['Updated 2 days ago, 08:00', new Date(2027, 0, 13, 8)],
    ['Updated 29 Sep 2026, 08:00', new Date(2026, 8, 29, 8)],
  ])('reads %s', async (expected, fetchTime) => {
    await openCurrencyScreen({ snapshot: createSnapshot({ fetchTime }) });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('is not labelled stale within 24 hours', async () => {
    await openCurrencyScreen();

    expect(screen.queryByText('Stale')).toBeNull();
  });

  it('is labelled stale once it passes 24 hours', async () => {
    await openCurrencyScreen({
      snapshot: createSnapshot({ fetchTime: new Date(2027, 0, 14, 9, 31) }),
    });

    await advanceTime(120_000);

    expect(screen.getByText('Stale')).toBeOnTheScreen();
  });

  it('is labelled stale offline', async () => {
    await openCurrencyScreen({ controls: { isAirplaneMode: true } });

    expect(screen.getByText('Stale')).toBeOnTheScreen();
  });
});

describe('refreshing', () => {
  it('converts at the new rates', async () => {
    await openCurrencyScreen();

    await pressControl('Refresh rates');

    expect(await screen.findByText('5,000.00')).toBeOnTheScreen();
  });

  it('keeps the result, labelled stale, after a failure', async () => {
    await openCurrencyScreen({ controls: { serverFault: 'timeout' } });

    await pressControl('Refresh rates');

    expect(await screen.findByText('Stale')).toBeOnTheScreen();
    expect(screen.getByText('3,532.61')).toBeOnTheScreen();
  });
});

describe('without cached rates', () => {
  it.each([{ isAirplaneMode: true }, { serverFault: 'rates_unavailable' }])(
    'says that rates are unavailable with %j',
    async controls => {
      await openCurrencyScreen({ snapshot: null, controls });

      expect(
        await screen.findByText('Rates unavailable offline'),
      ).toBeOnTheScreen();
    },
  );

  it('shows the converter when the connection returns', async () => {
    const { setControls } = await openCurrencyScreen({
      snapshot: null,
      controls: { isAirplaneMode: true },
    });

    await setControls({ isAirplaneMode: false });

    expect(await screen.findByText('5,000.00')).toBeOnTheScreen();
  });
});

describe('the picker', () => {
  it('selects a currency', async () => {
    await openCurrencyScreen();
    await pressControl('Convert to: Turkish Lira');
    fireEvent.changeText(screen.getByRole('searchbox'), 'yen');

    await pressControl('Japanese Yen, JPY', 'radio');

    expect(screen.getByText('16,304')).toBeOnTheScreen();
  });

  it('swaps the pair when the other side’s currency is selected', async () => {
    await openCurrencyScreen();
    await pressControl('Convert from: Euro');
    fireEvent.changeText(screen.getByRole('searchbox'), 'lira');

    await pressControl('Turkish Lira, TRY', 'radio');

    expect(screen.getByText('1 TRY = 0.0283077 EUR')).toBeOnTheScreen();
  });

  it('offers a code that the currency data lacks', async () => {
    await openCurrencyScreen({
      snapshot: createSnapshot({ rates: { QQQ: 9.2 } }),
    });
    await pressControl('Convert to: Turkish Lira');
    fireEvent.changeText(screen.getByRole('searchbox'), 'qqq');

    await pressControl('QQQ, QQQ', 'radio');

    expect(screen.getByText('1,000.00')).toBeOnTheScreen();
  });
});
