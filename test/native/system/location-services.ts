/** The native half of expo-location. */
export class LocationServices {
  /** How the user answers the permission prompt. */
  allows = true;
  isGranted = false;
  prompts = 0;
  /** The options of each request for a fresh fix. */
  requests = [];
  lastKnown = null;
  fix = async () => ({ coords: { latitude: 53.8312, longitude: -1.5634 } });

  modules() {
    return {
      ExpoLocation: {
        getForegroundPermissionsAsync: async () => ({ granted: this.isGranted }),
        requestForegroundPermissionsAsync: async () => {
          this.prompts += 1;
          this.isGranted = this.allows;
          return { granted: this.isGranted };
        },
        getLastKnownPositionAsync: async ({ maxAge = Infinity }) =>
          Date.now() - this.lastKnown?.timestamp <= maxAge ? this.lastKnown : null,
        getCurrentPositionAsync: (options) => {
          this.requests.push(options);
          return this.fix();
        },
      },
    };
  }
}
