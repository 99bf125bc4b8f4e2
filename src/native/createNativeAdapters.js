import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createCamera } from './camera';
import { createClipboard } from './clipboard';
import { createDatabase } from './database';
import { createDevice } from './device';
import { createFiles } from './files';
import { createGallery } from './gallery';
import { createImageEditor } from './imageEditor';
import { createNotifications } from './notifications';
import { createOnnxRuntime } from './onnxRuntime';
import { createPermissions } from './permissions';
import { createSharing } from './sharing';
import { createSpeechRecognizer } from './speechRecognizer';
import { createSpeechSynthesizer } from './speechSynthesizer';

/** Everything that `App` needs from a phone. The entry point adds `apiUrl` and `billing`. */
export function createNativeAdapters() {
  return {
    camera: createCamera(),
    clipboard: createClipboard(),
    createWebSocket: url => new WebSocket(url),
    database: createDatabase(),
    device: createDevice(),
    files: createFiles(),
    gallery: createGallery(),
    httpAdapter: 'xhr',
    imageEditor: createImageEditor(),
    keyValueStorage: createAsyncStorage('lisan'),
    notifications: createNotifications(),
    onnxRuntime: createOnnxRuntime(),
    permissions: createPermissions(),
    sharing: createSharing(),
    speechRecognizer: createSpeechRecognizer(),
    speechSynthesizer: createSpeechSynthesizer(),
  };
}
