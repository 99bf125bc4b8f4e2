import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

const MAX_CACHE_AGE_MS = 7 * 24 * 60 * 60 * 1000;

const TIMESTAMP = v.fallback(
  v.nullable(v.pipe(v.string(), v.isoTimestamp())),
  null,
);

const CACHE_FIELDS = {
  isPremium: v.fallback(v.boolean(), false),
  productId: v.fallback(v.nullable(v.string()), null),
  expiresAt: TIMESTAMP,
  lastCheckedAt: TIMESTAMP,
  // The time since `lastCheckedAt`, as measured at `ageMeasuredAt`.
  ageMs: v.fallback(v.pipe(v.number(), v.minValue(0)), 0),
  ageMeasuredAt: TIMESTAMP,
};

/** The entitlement in effect, as a store of `{ isPremium, productId, expiresAt }`, and the calls that change it. */
export async function loadSubscription({ billing, deviceStatus, loadStore }) {
  const cache = await loadStore('entitlement', CACHE_FIELDS);
  const store = createStore(() => ({}));
  let expiryTimer;
  let transactionCount = 0;

  function publishCache() {
    if (cache.getState().isPremium) {
      cache.setState(measureCacheAge);
    }
    const { productId, expiresAt } = cache.getState();
    const validityMs = getRemainingValidityMs(cache.getState());
    store.setState({ isPremium: validityMs > 0, productId, expiresAt });

    clearTimeout(expiryTimer);
    if (validityMs > 0) {
      expiryTimer = setTimeout(verifyEntitlement, validityMs);
      // Under Node, a pending timer would keep the process alive.
      expiryTimer.unref?.();
    }
  }

  function cacheEntitlement({ isPremium, productId, expiresAt }) {
    if (!isPremium && !cache.getState().isPremium) {
      return;
    }
    cache.setState({
      isPremium,
      productId,
      expiresAt,
      lastCheckedAt: new Date().toISOString(),
      ageMs: 0,
      ageMeasuredAt: null,
    });
    publishCache();
  }

  async function verifyEntitlement() {
    publishCache();
    const initialTransactionCount = transactionCount;
    // If the store cannot be reached, the cache stays in effect.
    const entitlement = await billing.getEntitlement().catch(() => null);
    // A purchase or restore that completed meanwhile is more recent than this response.
    if (entitlement && transactionCount === initialTransactionCount) {
      cacheEntitlement(entitlement);
    }
  }

  function completeTransaction(entitlement) {
    transactionCount++;
    cacheEntitlement(entitlement);
    return store.getState();
  }

  verifyEntitlement();
  deviceStatus.subscribe(({ isForeground }) =>
    isForeground ? verifyEntitlement() : publishCache(),
  );

  return {
    store,
    purchasePlan: id => billing.purchase(id).then(completeTransaction),
    restorePurchases: () => billing.restore().then(completeTransaction),
  };
}

/** Clock movement in either direction ages the cache, so setting the clock back does not extend it. */
function measureCacheAge({ ageMs, ageMeasuredAt, lastCheckedAt }) {
  const now = new Date();
  return {
    ageMs: ageMs + Math.abs(now - new Date(ageMeasuredAt ?? lastCheckedAt)),
    ageMeasuredAt: now.toISOString(),
  };
}

function getRemainingValidityMs({
  isPremium,
  expiresAt,
  lastCheckedAt,
  ageMs,
}) {
  if (!isPremium) {
    return 0;
  }
  const termMs = expiresAt
    ? new Date(expiresAt) - new Date(lastCheckedAt)
    : Infinity;
  return Math.min(termMs, MAX_CACHE_AGE_MS) - ageMs;
}
