import dayjs from 'dayjs';

import { AppError } from '../../src/utils/AppError';

/**
 * The values of each control. An `active` subscription is reported at once. A `purchased`
 * one is reported only to the install that bought or restored it, so it needs Restore after a reinstall.
 */
export const BILLING_OPTIONS = {
  subscription: ['none', 'active', 'purchased', 'expired'],
  purchaseOutcome: ['success', 'cancelled', 'failed', 'pending'],
  storeFault: ['none', 'unreachable', 'unavailable', 'unresponsive'],
};

export const BILLING_CONTROLS = {
  subscription: 'none',
  subscriptionProductId: 'premium.yearly',
  // Null simulates automatic renewal: the subscription always ends one period from now.
  subscriptionExpiresAt: null,
  purchaseOutcome: 'success',
  storeFault: 'none',
};

const PLANS = [
  {
    id: 'premium.yearly',
    period: 'year',
    price: 29.99,
    currencyCode: 'USD',
    priceText: '$29.99',
  },
  {
    id: 'premium.monthly',
    period: 'month',
    price: 5.99,
    currencyCode: 'USD',
    priceText: '$5.99',
  },
];
const FREE_ENTITLEMENT = { isPremium: false, productId: null, expiresAt: null };
const RECEIPT_KEY = 'fakeBillingReceipt';

export function createFakeBilling({ controls, keyValueStorage }) {
  async function simulateStoreFault() {
    const { storeFault } = controls.getState();
    if (storeFault === 'unresponsive') {
      await new Promise(() => {});
    }
    if (storeFault !== 'none') {
      throw new AppError(`store_${storeFault}`);
    }
  }

  async function connectToStore() {
    await simulateStoreFault();
    if (controls.getState().isAirplaneMode) {
      throw new AppError('store_unreachable');
    }
  }

  async function readEntitlement() {
    const { subscription, subscriptionProductId, subscriptionExpiresAt } =
      controls.getState();
    const hasReceipt = async () =>
      (await keyValueStorage.getItem(RECEIPT_KEY)) !== null;
    if (
      subscription === 'none' ||
      (subscription === 'purchased' && !(await hasReceipt()))
    ) {
      return FREE_ENTITLEMENT;
    }
    const { period } = PLANS.find(plan => plan.id === subscriptionProductId);
    const expiresAt =
      subscription === 'expired'
        ? dayjs().subtract(1, 'day')
        : dayjs(subscriptionExpiresAt ?? dayjs().add(1, period));
    return {
      isPremium: expiresAt.isAfter(dayjs()),
      productId: subscriptionProductId,
      expiresAt: expiresAt.toISOString(),
    };
  }

  async function deliverReceipt() {
    await keyValueStorage.setItem(RECEIPT_KEY, 'delivered');
    return readEntitlement();
  }

  return {
    async getPlans() {
      await connectToStore();
      return PLANS;
    },

    async purchase(id) {
      await connectToStore();
      const { purchaseOutcome } = controls.getState();
      if (purchaseOutcome === 'pending') {
        return FREE_ENTITLEMENT;
      }
      if (purchaseOutcome !== 'success') {
        throw new AppError(`purchase_${purchaseOutcome}`);
      }
      controls.setState({
        subscription: 'purchased',
        subscriptionProductId: id,
        subscriptionExpiresAt: null,
      });
      return deliverReceipt();
    },

    async restore() {
      await connectToStore();
      return controls.getState().subscription === 'purchased'
        ? deliverReceipt()
        : readEntitlement();
    },

    // Like a real store, this reads receipts on the device, so it also works in airplane mode.
    async getEntitlement() {
      await simulateStoreFault();
      return readEntitlement();
    },
  };
}
