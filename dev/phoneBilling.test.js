import { DevSettings } from 'react-native';

import { createPhoneBilling } from './phoneBilling';
import { createTestDevice } from './testing/createTestDevice';

jest.mock('react-native/Libraries/Utilities/DevSettings', () => ({
  default: { addMenuItem: jest.fn() },
}));

it('keeps a purchase across a restart', async () => {
  const { adapters } = await createTestDevice();
  await createPhoneBilling(adapters).purchase('premium.monthly');

  expect(await createPhoneBilling(adapters).getEntitlement()).toMatchObject({
    isPremium: true,
    productId: 'premium.monthly',
  });
});

it('selects the next value of a control from the developer menu', async () => {
  const handlers = new Map();
  DevSettings.addMenuItem.mockImplementation((title, handler) =>
    handlers.set(title, handler),
  );
  const billing = createPhoneBilling((await createTestDevice()).adapters);
  await billing.getPlans();

  handlers.get('Store: change purchaseOutcome')();

  await expect(billing.purchase('premium.yearly')).rejects.toThrow(
    'purchase_cancelled',
  );
});
