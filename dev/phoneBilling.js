import { DevSettings } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { showToast } from '../src/utils/toast';
import {
  BILLING_CONTROLS,
  BILLING_OPTIONS,
  createFakeBilling,
} from './fakes/billing';

const STORAGE_KEY = 'fakeBillingControls';

/** The fake store on a phone. Each control has an item in the developer menu that selects its next value. */
export function createPhoneBilling({ keyValueStorage }) {
  const billingPromise = loadControls(keyValueStorage).then(controls => {
    addMenuItems(controls);
    return createFakeBilling({ controls, keyValueStorage });
  });

  return {
    getPlans: async () => (await billingPromise).getPlans(),
    purchase: async id => (await billingPromise).purchase(id),
    restore: async () => (await billingPromise).restore(),
    getEntitlement: async () => (await billingPromise).getEntitlement(),
  };
}

async function loadControls(keyValueStorage) {
  const storedState = JSON.parse(await keyValueStorage.getItem(STORAGE_KEY));
  const controls = createStore(() => ({ ...BILLING_CONTROLS, ...storedState }));
  controls.subscribe(state =>
    keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(state)),
  );
  return controls;
}

function addMenuItems(controls) {
  for (const [name, options] of Object.entries(BILLING_OPTIONS)) {
    DevSettings.addMenuItem(`Store: change ${name}`, () => {
      const currentIndex = options.indexOf(controls.getState()[name]);
      const value = options[(currentIndex + 1) % options.length];
      controls.setState({ [name]: value });
      showToast(`${name}: ${value}`);
    });
  }
}
