import AsyncStorage from '@react-native-async-storage/async-storage';

/** JSON values on this device, under keys that start with `prefix`. */
export function deviceStorage(prefix) {
    const storedKeys = async (start) =>
        (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix + start));
    return {
        get: async (key) => JSON.parse(await AsyncStorage.getItem(prefix + key)),
        set: (key, value) => AsyncStorage.setItem(prefix + key, JSON.stringify(value)),
        remove: (...keys) => AsyncStorage.multiRemove(keys.map((key) => prefix + key)),
        async entries(start = '') {
            const pairs = await AsyncStorage.multiGet(await storedKeys(start));
            return pairs.filter(([, json]) => json).map(([key, json]) => [key.slice(prefix.length), JSON.parse(json)]);
        },
        async removeWhere(matches) {
            const keys = (await storedKeys('')).filter((key) => matches(key.slice(prefix.length)));
            if (keys.length > 0) await AsyncStorage.multiRemove(keys);
        },
    };
}

/** What belongs to the device, whoever is signed in. */
export const sharedStorage = deviceStorage('goodturn/device/');

/** One area of what a person keeps on this device, or all of it. */
export const personalStorage = (userId, area) => deviceStorage(`goodturn/people/${userId}/${area ? `${area}/` : ''}`);
