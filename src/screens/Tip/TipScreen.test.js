import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../dev/testing/renderApp';

async function enterBill(text, toolChoices = {}) {
  await renderApp({ stores: { toolChoices } });
  await pressControl('Tip');
  fireEvent.changeText(screen.getByLabelText('Bill'), text);
}

it('applies a preset', async () => {
  await enterBill('300');

  await pressControl('18%', 'radio');

  expect(screen.getByText('54.00')).toBeOnTheScreen();
});

it('applies a custom percentage', async () => {
  await enterBill('300');
  await pressControl('Custom', 'radio');

  fireEvent.changeText(screen.getByLabelText('Tip percentage'), '7,5');

  expect(screen.getByText('22.50')).toBeOnTheScreen();
});

it('restores a custom percentage', async () => {
  await enterBill('', { tipPercent: 7.5 });

  expect(screen.getByLabelText('Tip percentage')).toHaveDisplayValue('7.5');
});

it('says who pays the remainder of an uneven split', async () => {
  await enterBill('100', { tipPercent: 0, peopleCount: 3 });

  expect(screen.getByText('33.33')).toBeOnTheScreen();
  expect(screen.getByText('One pays 33.34')).toBeOnTheScreen();
});

it('rounds each share up', async () => {
  await enterBill('100', { peopleCount: 3 });

  await pressControl('Round up', 'switch');

  expect(screen.getByText('37.00')).toBeOnTheScreen();
});

it.each([
  ['Remove a person', 1],
  ['Add a person', 50],
])('disables "%s" at %d', async (name, peopleCount) => {
  await enterBill('100', { peopleCount });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

it.each([
  ['0', 'The bill must be more than 0.'],
  ['1000000.01', 'The bill can be at most 1,000,000.'],
])('shows an error and no result for a bill of %s', async (text, expected) => {
  await enterBill(text);

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(screen.getAllByLabelText('No result')).toHaveLength(3);
});

it('shows an error and no result for a percentage over 100', async () => {
  await enterBill('300', { tipPercent: 5 });

  fireEvent.changeText(screen.getByLabelText('Tip percentage'), '101');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter a percentage from 0 to 100.',
  );
  expect(screen.getAllByLabelText('No result')).toHaveLength(3);
});

it('shows no error for an empty bill', async () => {
  await enterBill('');

  expect(screen.queryByRole('alert')).toBeNull();
});
