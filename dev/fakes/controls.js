import { createStore } from 'zustand/vanilla';

import { BILLING_CONTROLS } from './billing';
import { CAMERA_CONTROLS } from './camera';
import { DEVICE_CONTROLS } from './device';
import { FILES_CONTROLS } from './files';
import { NETWORK_CONTROLS } from './network';
import { PERMISSION_CONTROLS } from './permissions';
import { SPEECH_RECOGNIZER_CONTROLS } from './speechRecognizer';
import { SPEECH_SYNTHESIZER_CONTROLS } from './speechSynthesizer';

/** Creates the store of the simulated device's state. The control panel and tests write it; the fakes read it. */
export function createControls(overrides) {
  return createStore(() => ({
    ...BILLING_CONTROLS,
    ...CAMERA_CONTROLS,
    ...DEVICE_CONTROLS,
    ...FILES_CONTROLS,
    ...NETWORK_CONTROLS,
    ...PERMISSION_CONTROLS,
    ...SPEECH_RECOGNIZER_CONTROLS,
    ...SPEECH_SYNTHESIZER_CONTROLS,
    ...overrides,
  }));
}
