import { useState } from 'react';
import { useStore } from 'zustand';
import { MAX_SELECTED_APP_COUNT, type ScreenTimePrompt } from '../../fakes/screenTime';
import { PanelButton, SystemDialog } from '../controls';
import { device } from '../device';
import { AppIcon } from './AppIcon';
import { GAME_APPS, HOME_APPS, type InstalledApp } from './installedApps';

function AppPicker({ selectedAppIds, respond }: Extract<ScreenTimePrompt, { kind: 'picker' }>) {
  const [appIds, setAppIds] = useState(selectedAppIds);
  const excessCount = appIds.length - MAX_SELECTED_APP_COUNT;

  function renderRow(label: string, apps: InstalledApp[]) {
    const rowIds = apps.map((app) => app.name);
    const otherIds = appIds.filter((id) => !rowIds.includes(id));
    return (
      <label key={label}>
        <AppIcon app={apps[0]} size={32} />
        {label}
        <input
          type="checkbox"
          checked={rowIds.every((id) => appIds.includes(id))}
          onChange={({ target }) => setAppIds(target.checked ? [...otherIds, ...rowIds] : otherIds)}
        />
      </label>
    );
  }

  return (
    <div className="phone-layer system-backdrop">
      <div className="app-picker" role="dialog" aria-label="Choose apps">
        <header>
          <button onClick={() => respond(null)}>Cancel</button>
          <h2>Choose apps</h2>
          <button disabled={appIds.length === 0 || excessCount > 0} onClick={() => respond(appIds)}>
            Done
          </button>
        </header>
        <p role="status" data-invalid={excessCount > 0}>
          {excessCount > 0
            ? `You can block up to ${MAX_SELECTED_APP_COUNT} apps. Pick ${excessCount} fewer.`
            : `${appIds.length} selected`}
        </p>
        <div className="app-picker-list">
          {HOME_APPS.map((app) => renderRow(app.name, [app]))}
          {renderRow(`All ${GAME_APPS.length} games`, GAME_APPS)}
          {GAME_APPS.map((app) => renderRow(app.name, [app]))}
        </div>
      </div>
    </div>
  );
}

export function ScreenTimeDialogs() {
  const { prompt } = useStore(device.screenTime.promptState);
  if (!prompt) return null;
  if (prompt.kind === 'picker') return <AppPicker {...prompt} />;
  return (
    <SystemDialog title="Allow screen time access?">
      <p>Hushleaf will be able to restrict the apps that you choose.</p>
      <PanelButton label="Allow" onClick={() => prompt.respond(true)} />
      <PanelButton label="Don’t allow" onClick={() => prompt.respond(false)} />
    </SystemDialog>
  );
}
