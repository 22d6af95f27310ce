// Preview entry: passes fake adapters to the same App that index.js registers.
import { registerRootComponent } from 'expo';
import { Suspense } from 'react';
import { prepareHost } from './host';
import Preview from './Preview';
import { startPreview } from './startPreview';

prepareHost();
const previewPromise = startPreview();

registerRootComponent(() => (
  <Suspense>
    <Preview previewPromise={previewPromise} />
  </Suspense>
));
