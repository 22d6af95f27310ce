// A map that never has tiles.
import RouteGrid from '../../src/components/map/RouteGrid';

export default function FakeMapView({ renderOverlay, ...mapProps }) {
  return (
    <>
      <RouteGrid {...mapProps} />
      {renderOverlay({ hasTiles: false })}
    </>
  );
}
