const ACCESSIBILITY = { AFTER_FIRST_UNLOCK: 0, AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, WHEN_UNLOCKED: 5 };

/** The native half of expo-secure-store. */
export class Keychain {
  items = new Map();
  isLocked = false;

  constructor(platform) {
    this.isIos = platform === 'ios';
  }

  modules() {
    return {
      ExpoSecureStore: {
        ...(this.isIos && ACCESSIBILITY),
        setValueWithKeyAsync: async (value, key, { keychainAccessible = ACCESSIBILITY.WHEN_UNLOCKED }) => {
          // An item keeps the accessibility of its first write.
          this.items.set(key, { keychainAccessible, ...this.items.get(key), value });
        },
        getValueWithKeyAsync: async (key) => {
          const item = this.items.get(key);
          if (this.isIos && this.isLocked && item?.keychainAccessible === ACCESSIBILITY.WHEN_UNLOCKED)
            throw new Error('User interaction is not allowed.');
          return item?.value ?? null;
        },
        deleteValueWithKeyAsync: async (key) => void this.items.delete(key),
      },
    };
  }
}
