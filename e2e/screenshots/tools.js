import { test } from '../support/fixtures';

const EURO_TO_LIRA = { currencyPair: { from: 'EUR', to: 'TRY' } };

async function openTool(phone, route, toolChoices = {}, controls) {
  await phone.launchApp({ stores: { toolChoices }, controls });
  await phone.openScreen(route);
}

function fillField(phone, labelKey, text) {
  return phone.getControl(phone.t(`tools.${labelKey}`), 'textbox').fill(text);
}

function openSelector(phone, side) {
  return phone.page
    .getByRole('button', { name: phone.t(`tools.sides.${side}`) })
    .click();
}

test('currency', async ({ phone }) => {
  await openTool(phone, 'Currency', EURO_TO_LIRA);
  await phone.getControl(phone.t('tools.currency.refresh')).waitFor();
  await phone.captureScreenshots('currency');
  await fillField(phone, 'currency.amount', '1.250,50 €');
  await phone.pressControl(phone.t('tools.currency.cardFee'), 'switch');
  await phone.captureScreenshots('currency-card-fee');
  await fillField(phone, 'currency.amount', '10-20');
  await fillField(phone, 'currency.cardFeePercent', '120');
  await phone.captureScreenshots('currency-invalid');
});

test('currency with long names and a huge amount', async ({ phone }) => {
  await openTool(phone, 'Currency', {
    currencyPair: { from: 'KWD', to: 'BAM' },
  });
  await fillField(phone, 'currency.amount', '999999999999.99');
  await phone.getControl(phone.t('tools.currency.amount'), 'textbox').blur();
  await phone.captureScreenshots('currency-huge');
});

test('currency without rates', async ({ phone, page }) => {
  await openTool(phone, 'Currency', {}, { isAirplaneMode: true });
  await phone.captureScreenshots('currency-offline');
  await page.route('**/rates', () => {});
  await phone.setControls({ isAirplaneMode: false });
  await phone.captureScreenshots('currency-loading');
});

test('currency picker', async ({ phone, page }) => {
  await openTool(phone, 'Currency', {
    ...EURO_TO_LIRA,
    recentCurrencyCodes: ['SEK'],
  });
  await openSelector(phone, 'from');
  await phone.captureScreenshots('currency-picker');
  await page.getByRole('searchbox').fill('doubloon');
  await phone.captureScreenshots('currency-picker-no-matches');
});

test('tip', async ({ phone }) => {
  await openTool(phone, 'Tip', { tipPercent: 15, peopleCount: 3 });
  await phone.captureScreenshots('tip-empty');
  await fillField(phone, 'tip.bill', '300');
  await phone.captureScreenshots('tip');
  await phone.pressControl(phone.t('tools.tip.custom'), 'radio');
  await fillField(phone, 'tip.customPercent', '7,5');
  await fillField(phone, 'tip.bill', '12.850 TL');
  await phone.captureScreenshots('tip-uneven');
  await fillField(phone, 'tip.customPercent', '150');
  await fillField(phone, 'tip.bill', '2000000');
  await phone.captureScreenshots('tip-invalid');
});

test('units', async ({ phone }) => {
  await openTool(phone, 'Units', {
    distanceUnits: { from: 'mile', to: 'kilometre' },
  });
  await phone.captureScreenshots('units-empty');
  await fillField(phone, 'units.value', '-300');
  await phone.captureScreenshots('units-invalid');
  await phone.pressControl(phone.t('tools.units.categories.distance'), 'radio');
  await fillField(phone, 'units.value', '26.2');
  await phone.captureScreenshots('units');
  await phone.pressControl(phone.t('tools.units.categories.volume'), 'radio');
  await openSelector(phone, 'to');
  await phone.captureScreenshots('units-list');
});
