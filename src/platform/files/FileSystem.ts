import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';

export type FileSystem = Pick<
  typeof ReactNativeFs,
  | 'CachesDirectoryPath'
  | 'DocumentDirectoryPath'
  | 'exists'
  | 'mkdir'
  | 'moveFile'
  | 'readFile'
  | 'unlink'
  | 'writeFile'
> & { stat(path: string): Promise<{ size: number }> };
