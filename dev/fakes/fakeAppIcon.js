// Records the icon colour. With Health Connect as the provider it switches as Android does.

export function createFakeAppIcon({ scenario, fakeStore }) {
  return {
    switchesInBackground: scenario.provider === 'healthConnect',
    setIconColor: async (iconColor) => fakeStore.setState({ iconColor }),
  };
}
