import type { KeyValueStorage } from '@Types/services';
import { createMMKV } from 'react-native-mmkv';

export function createKeyValueStorage(name: string): KeyValueStorage {
  return createMMKV({ id: `daylark.${name}` });
}
