import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../dev/testing/renderApp';

async function openUnitsScreen(toolChoices = {}) {
  await renderApp({ stores: { toolChoices } });
  await pressControl('Units');
}

function typeValue(keys) {
  return userEvent.type(screen.getByLabelText('Value'), keys);
}

it('negates a typed temperature with the sign key', async () => {
  await openUnitsScreen();
  await typeValue('20');

  await pressControl('Plus or minus');

  expect(screen.getByText('−4')).toBeOnTheScreen();
});

it('accepts the sign key before the digits', async () => {
  await openUnitsScreen();
  await pressControl('Plus or minus');

  await typeValue('0,5');

  expect(screen.getByText('31.1')).toBeOnTheScreen();
});

it('shows an error and no result below absolute zero', async () => {
  await openUnitsScreen();

  await typeValue('-274');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'That’s below absolute zero.',
  );
  expect(screen.getByLabelText('No result')).toBeOnTheScreen();
});

it('drops the minus sign in a category without the sign key', async () => {
  await openUnitsScreen();
  await typeValue('-40');

  await pressControl('Weight', 'radio');

  expect(screen.getByText('88.1849')).toBeOnTheScreen();
});

it('swaps the units', async () => {
  await openUnitsScreen({ unitCategory: 'distance' });
  await typeValue('26.2');

  await pressControl('Swap');

  expect(screen.getByText('42.1648')).toBeOnTheScreen();
});

it('lists the value in the other units', async () => {
  await openUnitsScreen({ unitCategory: 'area' });

  await typeValue('2500');

  expect(screen.getByText('Dönüm')).toBeOnTheScreen();
  expect(screen.getByText('2.5')).toBeOnTheScreen();
});

it('lists round values while the field is empty', async () => {
  await openUnitsScreen({ unitCategory: 'volume' });

  expect(screen.getByText('0.264172 US gal')).toBeOnTheScreen();
});

it('lets a screen reader select a unit', async () => {
  await openUnitsScreen();

  fireEvent(
    screen.getByRole('button', { name: 'Convert to: Fahrenheit' }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'kelvin' } },
  );

  expect(
    screen.getByRole('button', { name: 'Convert to: Kelvin' }),
  ).toBeOnTheScreen();
});

it('replaces a stored unit that does not exist', async () => {
  await openUnitsScreen({
    temperatureUnits: { from: 'reaumur', to: 'kelvin' },
  });

  expect(
    screen.getByRole('button', { name: 'Convert from: Celsius' }),
  ).toBeOnTheScreen();
});
