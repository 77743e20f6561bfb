import { fromByteArray, toByteArray } from 'base64-js';
import { randomUUID } from 'expo-crypto';
import { resultOf } from '../../../core/api/endpoint';
import { deleteMedia, getMedia, putMedia } from '../../../core/api/media';
import type { CallFunction, MediaStore } from './types';

export const functionMediaStore = (call: CallFunction): MediaStore => ({
  async put(key, bytes, _type, onProgress) {
    const input = { key, base64: fromByteArray(bytes) };
    resultOf(await call(putMedia, input, { requestId: randomUUID(), onProgress }));
  },
  async get(key) {
    const { base64, type } = resultOf(await call(getMedia, { key }, { requestId: randomUUID() }));
    return { bytes: toByteArray(base64), type };
  },
  async delete(key) {
    resultOf(await call(deleteMedia, { key }, { requestId: randomUUID() }));
  },
});
