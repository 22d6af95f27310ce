// A map that never has tiles.

export default function FakeMapView({ renderOverlay, ...mapProps }) {
  // Required on render, because the logic tests create the fakes without React Native.
  const { default: RouteGrid } = require('../../src/components/map/RouteGrid');

  return (
    <>
      <RouteGrid {...mapProps} />
      {renderOverlay({ hasTiles: false })}
    </>
  );
}
