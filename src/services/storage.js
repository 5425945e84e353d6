import AsyncStorage from '@react-native-async-storage/async-storage';

export async function readValue(key) {
  const json = await AsyncStorage.getItem(key);
  return json === null ? undefined : JSON.parse(json);
}

/** A `value` of undefined removes the key. */
export function writeValue(key, value) {
  return value === undefined
    ? AsyncStorage.removeItem(key)
    : AsyncStorage.setItem(key, JSON.stringify(value));
}

/** Returns a key that only `memberId` reads, and that `removeMemberValues` removes. */
export function getMemberKey(memberId, name) {
  return `member:${memberId}:${name}`;
}

export async function removeMemberValues(memberId) {
  const prefix = getMemberKey(memberId, '');
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.removeMany(keys.filter(key => key.startsWith(prefix)));
}
