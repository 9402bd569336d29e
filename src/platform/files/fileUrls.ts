const FILE_SCHEME = 'file://';

export function convertPathToFileUrl(path: string): string {
  return FILE_SCHEME + encodeURI(path);
}

/** Returns `uri` unchanged unless it is a file URL. */
export function convertFileUrlToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}
