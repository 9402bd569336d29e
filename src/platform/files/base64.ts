// react-native-fs passes base64 to native code. Its 'utf8' encoding converts in
// a JavaScript polyfill, which is several times slower than these built-ins.
// Hermes has no TextDecoder.

// Hermes implements these two, but React Native's types omit them.
declare function atob(base64: string): string;
declare function btoa(binaryText: string): string;

/** Throws `URIError` for an unpaired surrogate, which `JSON.stringify` never outputs. */
export function encodeBase64(text: string): string {
  return btoa(unescape(encodeURIComponent(text)));
}

/** Throws `URIError` when the bytes are not UTF-8. */
export function decodeBase64(base64: string): string {
  return decodeURIComponent(escape(atob(base64)));
}
