import { Dirs, FileSystem } from 'react-native-file-access';

export function createFiles() {
  return {
    // iOS moves this directory when the app is updated, so stored paths are relative to it.
    dataDirectory: `${Dirs.LibraryDir ?? Dirs.DocumentDir}/lisan`,
    cacheDirectory: Dirs.CacheDir,
    getFileUri: path => `file://${path}`,
    checkExists: path => FileSystem.exists(path),
    readText: path => FileSystem.readFile(path),
    writeText: (path, text) => FileSystem.writeFile(path, text),
    movePath: (sourcePath, targetPath) => FileSystem.mv(sourcePath, targetPath),

    /** Creates `path` and its parents, unless it exists. */
    async createDirectory(path) {
      if (!(await FileSystem.exists(path))) {
        await FileSystem.mkdir(path);
      }
    },

    /** Deletes a file or a directory tree, if it exists. */
    async deletePath(path) {
      if (await FileSystem.exists(path)) {
        await FileSystem.unlink(path);
      }
    },
  };
}
