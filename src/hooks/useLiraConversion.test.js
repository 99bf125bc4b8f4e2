import { renderHook } from '@testing-library/react-native';
import Big from 'big.js';

import {
  createTestDevice,
  startServices,
} from '../../dev/testing/createTestDevice';
import { ServicesProvider } from '../context/ServicesContext';
import { useLiraConversion } from './useLiraConversion';

const SNAPSHOT = {
  base: 'USD',
  rates: { EUR: 0.92, JPY: 150, TRY: 32.5 },
  fetchedAt: '2027-01-15T08:00:00Z',
};

async function convertPrice({
  currencyCode = 'EUR',
  currencyPair,
  snapshot = SNAPSHOT,
}) {
  const services = await startServices(
    await createTestDevice({
      controls: { currencyCode, isAirplaneMode: true },
      stores: { rates: { snapshot }, toolChoices: { currencyPair } },
    }),
  );
  const { result } = renderHook(useLiraConversion, {
    wrapper: props => <ServicesProvider services={services} {...props} />,
  });
  return result.current(new Big(260));
}

it.each([
  ['the device’s currency by default', {}, '€7.36'],
  [
    'the currency converted into lira',
    { currencyPair: { from: 'USD', to: 'TRY' } },
    '$8.00',
  ],
  [
    'the currency converted from lira',
    { currencyPair: { from: 'TRY', to: 'JPY' } },
    '¥1,200',
  ],
])('uses %s', async (_name, options, expected) => {
  expect(await convertPrice(options)).toBe(expected);
});

it.each([
  ['there are no rates', { snapshot: null }],
  ['the device’s currency is the lira', { currencyCode: 'TRY' }],
  ['the device’s currency has no rate', { currencyCode: 'HRK' }],
])('gives null when %s', async (_name, options) => {
  expect(await convertPrice(options)).toBeNull();
});
