import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';

export type FileSystem = Pick<
  typeof ReactNativeFs,
  | 'CachesDirectoryPath'
  | 'DocumentDirectoryPath'
  | 'TemporaryDirectoryPath'
  | 'exists'
  | 'mkdir'
  | 'moveFile'
  | 'readdir'
  | 'unlink'
> & {
  readFile(path: string, encoding: FileEncoding): Promise<string>;
  stat(path: string): Promise<{ size: number }>;
  writeFile(
    path: string,
    content: string,
    encoding: FileEncoding,
  ): Promise<void>;
};

export type FileEncoding = 'base64' | 'utf8';
