import './polyfills';
import { registerRootComponent } from 'expo';
import { registerSheetDismissal } from './simulator/sheetDismissal';
import { Simulator } from './simulator/Simulator';
import { SingleTabGuard } from './simulator/SingleTabGuard';

registerSheetDismissal();
registerRootComponent(() => (
  <SingleTabGuard>
    <Simulator />
  </SingleTabGuard>
));
