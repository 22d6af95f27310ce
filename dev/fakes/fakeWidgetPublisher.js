// Records the latest snapshot as widgetSnapshot.

export function createFakeWidgetPublisher({ fakeStore }) {
  return { publishSnapshot: async (widgetSnapshot) => fakeStore.setState({ widgetSnapshot }) };
}
