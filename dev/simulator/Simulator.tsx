import { useState } from 'react';
import { App } from '@/App';
import { AppThemeProvider } from '@/contexts/theme';
import { appDependencies } from './appDependencies';
import { PhoneFrame } from './PhoneFrame';
import { SimulatorPanel } from './SimulatorPanel';
import './simulator.css';

export function Simulator() {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  return (
    <AppThemeProvider>
      <div className="simulator" data-panel-open={isPanelOpen}>
        <PhoneFrame>
          <App dependencies={appDependencies} />
        </PhoneFrame>
        <SimulatorPanel />
        <button
          className="panel-handle"
          aria-label="Simulator panel"
          aria-expanded={isPanelOpen}
          onClick={() => setIsPanelOpen(!isPanelOpen)}
        />
      </div>
    </AppThemeProvider>
  );
}
