import { createFakeBilling } from './billing';
import { createFakeCamera } from './camera';
import { createFakeClipboard } from './clipboard';
import { createFakeDevice } from './device';
import { createFakeGallery } from './gallery';
import { createFakeImageEditor } from './imageEditor';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { createFakeOnnxRuntime } from './onnxRuntime';
import { createFakePermissions } from './permissions';
import { createFakeSharing } from './sharing';
import { createFakeSpeechRecognizer } from './speechRecognizer';
import { createFakeSpeechSynthesizer } from './speechSynthesizer';

/**
 * Creates the adapters of a simulated phone, for the browser preview and for tests.
 *
 * `environment` has `controls`, `recordEvent(type, details)` for what leaves the app (speech, share sheets,
 * links), the three stores, and the transports `httpAdapter` and `createWebSocket`.
 */
export function createFakeAdapters(environment) {
  const { apiUrl, database, files, keyValueStorage } = environment;
  return {
    apiUrl,
    database,
    files,
    keyValueStorage,
    ...createFakeNetwork(environment),
    billing: createFakeBilling(environment),
    camera: createFakeCamera(environment),
    clipboard: createFakeClipboard(environment),
    device: createFakeDevice(environment),
    gallery: createFakeGallery(environment),
    imageEditor: createFakeImageEditor(environment),
    notifications: createFakeNotifications(environment),
    onnxRuntime: createFakeOnnxRuntime(environment),
    permissions: createFakePermissions(environment),
    sharing: createFakeSharing(environment),
    speechRecognizer: createFakeSpeechRecognizer(environment),
    speechSynthesizer: createFakeSpeechSynthesizer(environment),
  };
}
