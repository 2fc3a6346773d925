import { useStore } from 'zustand';
import { DAY_MS, HOUR_MS, MINUTE_MS, toLocalDate } from '@/domain/localDate';
import { formatDate, formatTime } from '@/i18n/format';
import { eraseStorage } from '../browser/storage';
import { NETWORK_MODES } from '../fakes/network';
import { AiControls } from './ask/AiControls';
import { CloudSection } from './backup/CloudSection';
import { PanelButton, PanelSection, PanelSelect } from './controls';
import { device, killApp, openApp, showHomeScreen } from './device';
import { SpeechControls } from './notes/SpeechControls';
import { StoreSection } from './pro/StoreSection';
import { RecognitionControls } from './quoteScan/RecognitionControls';
import { SampleLibraryButton } from './SampleLibraryButton';
import { SessionSections } from './sessions/SessionSections';
import { PermissionCheckboxes } from './SystemSettings';
import { useDeviceTime } from './useDeviceTime';

function ClockSection() {
  const now = useDeviceTime();
  return (
    <PanelSection title="Clock">
      <p>
        {formatDate(toLocalDate(now))}, {formatTime(now)}
      </p>
      <PanelButton label="+1 min" onClick={() => device.clock.advanceTime(MINUTE_MS)} />
      <PanelButton label="+15 min" onClick={() => device.clock.advanceTime(15 * MINUTE_MS)} />
      <PanelButton label="+1 day" onClick={() => device.clock.advanceTime(DAY_MS)} />
      <PanelButton label="Set back 1 h" onClick={() => device.clock.shiftWallClock(-HOUR_MS)} />
    </PanelSection>
  );
}

export function SimulatorPanel() {
  const { process } = useStore(device.lifecycle.state);
  const { mode } = useStore(device.network.state);
  return (
    <aside className="panel" aria-label="Simulator">
      <div className="panel-columns">
        <PanelSection title="Phone">
          <PanelButton label="Home" disabled={process !== 'foreground'} onClick={showHomeScreen} />
          <PanelButton label="Kill Hushleaf" disabled={process === 'killed'} onClick={killApp} />
          <PanelButton
            label="Open Hushleaf"
            disabled={process === 'foreground'}
            onClick={openApp}
          />
          <SampleLibraryButton />
          <PanelButton label="Switch to a new phone" onClick={() => eraseStorage('phone')} />
          <PanelButton label="Reset" onClick={() => eraseStorage('everything')} />
        </PanelSection>
        <ClockSection />
        <SessionSections />
        <PanelSection title="Permissions and capabilities">
          <PermissionCheckboxes />
          <AiControls />
          <SpeechControls />
          <RecognitionControls />
          <PanelSelect
            label="Network"
            options={NETWORK_MODES}
            value={mode}
            onChange={(newMode) => device.network.state.setState({ mode: newMode })}
          />
        </PanelSection>
        <StoreSection />
        <CloudSection />
      </div>
    </aside>
  );
}
