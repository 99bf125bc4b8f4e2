import { AppError } from '../utils/AppError';

/**
 * @typedef {object} Plan
 * @property {string} id The store's product ID.
 * @property {'month' | 'year'} period
 * @property {number} price
 * @property {string} currencyCode The ISO 4217 code of `price`.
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
