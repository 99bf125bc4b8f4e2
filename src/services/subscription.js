// SKELETON
import { createStore } from 'zustand/vanilla';

export function loadSubscription() {
  return { store: createStore(() => ({ isPremium: false })) };
}
