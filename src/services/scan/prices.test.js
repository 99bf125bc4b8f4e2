import { addPrices, isAmount } from './prices';

function createRow([text, ...amountTexts], glossaryId = null) {
  const amountBlocks = amountTexts.map(amountText => ({ text: amountText }));
  return { text, glossaryId, amountBlocks };
}

function createDishRow(texts) {
  return createRow(texts, 'imam-bayildi');
}

function listLiraAmounts(rows, language = 'tr') {
  return addPrices(rows, language)
    .flatMap(row => row.prices)
    .flatMap(price => price.liraAmount?.toNumber() ?? []);
}

it.each([
  ['1.250 TL', [1250]],
  ['1,250 TL', [1250]],
  ['₺1,250.50', [1250.5]],
  ['1,250,000 TL', [1250000]],
  ['1,000,000 TL', [1000000]],
  ['1 250 TL', [1250]],
  ['₺1 250', [1250]],
  ['₺1.250,50', [1250.5]],
  ['12.50₺', [12.5]],
  ['250,- TL', [250]],
  ['Çay 30 tl', [30]],
  ['Menü 2 250 TL', [250]],
  ['Menü 2 ₺30', [30]],
  ['₺120 ₺180', [120, 180]],
  ['Az 120 ₺ Tam 180 ₺', [120, 180]],
  ['Giriş 50 lira', [50]],
  ['₺2,5 milyon', []],
  ['€12', []],
  ['145 kr', []],
  ['250 gr', []],
  ['120', []],
])('finds the lira amounts in %s', (text, expected) => {
  expect(listLiraAmounts([createRow([text])])).toEqual(expected);
});

it('keeps a price in another currency as printed', () => {
  const [row] = addPrices([createRow(['Fish and chips', '£12.50'])], 'en');

  expect(row.prices).toEqual([{ text: '£12.50', liraAmount: null }]);
});

describe('a number without a currency', () => {
  it.each([
    [['İmam bayıldı', '120'], [120]],
    [['İmam bayıldı', '1.250'], [1250]],
    [
      ['İmam bayıldı', '120', '180,50'],
      [120, 180.5],
    ],
    [['İmam bayıldı .... 120'], [120]],
    [['İmam bayıldı', '2', '240'], [240]],
    [['İmam bayıldı', '250', '380 TL'], [380]],
    [['İmam bayıldı 1,5'], []],
    [['İmam bayıldı 250 gr'], []],
    [['İmam bayıldı', '9,50'], []],
  ])('in the dish row %j gives the lira amounts %j', (texts, expected) => {
    expect(listLiraAmounts([createDishRow(texts)])).toEqual(expected);
  });

  it('is not lira beside a text that is no dish', () => {
    expect(listLiraAmounts([createRow(['Oda', '120'])])).toEqual([]);
  });

  it('is not lira on a menu in another language', () => {
    const rows = [createDishRow(['Imam bayildi', '145'])];

    expect(listLiraAmounts(rows, 'sv')).toEqual([]);
  });

  it('is not lira on a menu that names another currency', () => {
    const rows = [
      createRow(['Fiyatlar Euro cinsindendir']),
      createDishRow(['İmam bayıldı', '24']),
    ];

    expect(listLiraAmounts(rows)).toEqual([]);
  });
});

it.each([
  ['145:-', true],
  ['145 kr', true],
  ['CHF 12.50', true],
  ['Sos 20 TL', false],
  ['TOP 10', false],
  ['1 cup', false],
])('reports whether %s is only an amount', (text, expected) => {
  expect(isAmount(text)).toBe(expected);
});
