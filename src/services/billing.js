import { AppError } from '../utils/AppError';

/**
 * @typedef {object} Plan
 * @property {string} id The store's product ID.
 * @property {'week' | 'month' | 'year'} period
 * @property {number} price In the store's currency. Used only to compare plans.
 * @property {string} priceText The price as the store formats it.
 *
 * @typedef {object} Entitlement
 * @property {boolean} isPremium
 * @property {?string} productId
 * @property {?string} expiresAt An ISO 8601 timestamp.
 *
 * @typedef {object} Billing An app store. docs/billing.md lists the error codes.
 * @property {() => Promise<Plan[]>} getPlans
 * @property {(id: string) => Promise<Entitlement>} purchase
 * @property {() => Promise<Entitlement>} restore
 * @property {() => Promise<Entitlement>} getEntitlement
 */

/** @returns {Billing} The `Billing` of a build that is connected to no store. */
export function createUnavailableBilling() {
  const rejectCall = () => Promise.reject(new AppError('store_unavailable'));

  return {
    getPlans: rejectCall,
    purchase: rejectCall,
    restore: rejectCall,
    getEntitlement: rejectCall,
  };
}
