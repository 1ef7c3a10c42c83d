import { File, Paths } from 'expo-file-system';

export const files = {
  /** Writes `text` as UTF-8 to `fileName` in the cache directory, and returns the file's URI. */
  writeTemporaryFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    return file.uri;
  },
};
