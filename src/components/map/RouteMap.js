// The MapView adapter with a switch to the grid, for a connection that loads no tiles.
import { useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { IconButton } from '../common';

/** `renderControls(tileSwitch)` draws above the map. `tileSwitch` is null when there are no tiles. */
export default function RouteMap({ renderControls, ...mapProps }) {
  const { t } = useLocale();
  const { MapView } = useServices().adapters;
  const [isGridSelected, setIsGridSelected] = useState(false);

  const tileSwitch = (
    <IconButton
      icon={isGridSelected ? 'map-outline' : 'grid-outline'}
      label={t(isGridSelected ? 'walk.map.showMap' : 'walk.map.showGrid')}
      onPress={() => setIsGridSelected(!isGridSelected)}
    />
  );

  return (
    <MapView
      tileSource={isGridSelected ? 'none' : 'device'}
      renderOverlay={({ hasTiles }) => renderControls(hasTiles ? tileSwitch : null)}
      {...mapProps}
    />
  );
}
