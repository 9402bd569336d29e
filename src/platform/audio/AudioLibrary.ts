import type * as AudioApi from 'react-native-audio-api';

/** Adapters receive the parts that they use, because importing the library loads native code. */
export type AudioLibrary = typeof AudioApi;
