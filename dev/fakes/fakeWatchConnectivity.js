// Records the latest snapshot as watchSnapshot.

export function createFakeWatchConnectivity({ fakeStore }) {
  return { sendSnapshot: async (watchSnapshot) => fakeStore.setState({ watchSnapshot }) };
}
