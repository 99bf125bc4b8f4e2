// Writes src/constants/currencyData.json from Node's CLDR data, because Hermes has no Intl.DisplayNames.
// Run `node dev/scripts/generateCurrencies.mjs && npm run format` from the repository root.
import { readFileSync, writeFileSync } from 'node:fs';

// Names that CLDR lacks or misspells, and symbols that are too long for a badge or missing from phone fonts.
const OVERRIDES = {
  GGP: {
    name: 'Guernsey Pound',
    turkishName: 'Guernsey Sterlini',
    symbol: '£',
  },
  GYD: { name: 'Guyanese Dollar' },
  IMP: { name: 'Manx Pound', turkishName: 'Man Adası Sterlini', symbol: '£' },
  JEP: { name: 'Jersey Pound', turkishName: 'Jersey Sterlini', symbol: '£' },
  KGS: { symbol: 'KGS' },
  TVD: { name: 'Tuvaluan Dollar', turkishName: 'Tuvalu Doları', symbol: '$' },
  VED: {
    name: 'Venezuelan Digital Bolívar',
    turkishName: 'Venezuela Dijital Bolivarı',
  },
  XAF: { symbol: 'CFA' },
  XCG: { name: 'Caribbean Guilder', symbol: 'Cg' },
  XOF: { symbol: 'CFA' },
  XPF: { symbol: 'CFP' },
};

function getName(code, language) {
  return new Intl.DisplayNames(language, { type: 'currency' }).of(code);
}

function getSymbol(code) {
  return new Intl.NumberFormat('en', {
    style: 'currency',
    currency: code,
    currencyDisplay: 'narrowSymbol',
  })
    .formatToParts(1)
    .find(part => part.type === 'currency').value;
}

const { rates } = JSON.parse(readFileSync('server/dev/usd_rates.json', 'utf8'));
const entries = Object.keys(rates).map(code => {
  const currency = {
    name: getName(code, 'en'),
    turkishName: getName(code, 'tr'),
    symbol: getSymbol(code),
    ...OVERRIDES[code],
  };
  return `"${code}": ${JSON.stringify(currency)}`;
});
writeFileSync(
  'src/constants/currencyData.json',
  `{\n${entries.join(',\n')}\n}\n`,
);
