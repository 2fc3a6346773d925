import './polyfills';
import { registerRootComponent } from 'expo';
import { Simulator } from './simulator/Simulator';

registerRootComponent(Simulator);
