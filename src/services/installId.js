import uuid from 'react-native-uuid';

// A key of its own, so that a reset of corrupt settings keeps the ID.
const STORAGE_KEY = 'installId';

export async function loadInstallId(keyValueStorage) {
  const storedId = await keyValueStorage.getItem(STORAGE_KEY);
  if (uuid.validate(storedId)) {
    return storedId;
  }
  const installId = uuid.v4();
  await keyValueStorage.setItem(STORAGE_KEY, installId);
  return installId;
}
