import { useStore } from 'zustand';
import { CLOUD_MODES } from '../../fakes/cloudStorage';
import { PanelButton, PanelCheckbox, PanelSection, PanelSelect } from '../controls';
import { device } from '../device';
import { databaseFault } from './databaseFault';

const { state, consentState } = device.cloudStorage;

function damageDatabase() {
  databaseFault.setState(({ openedFileName }) => ({ damagedFileName: openedFileName }));
  location.assign('/');
}

export function CloudSection() {
  const { provider, mode, files } = useStore(state);
  const { isAccepting } = useStore(consentState);
  const { damagedFileName } = useStore(databaseFault);
  return (
    <PanelSection title="Backup">
      <PanelSelect
        label="Cloud provider"
        options={{ iCloud: 'iCloud', googleDrive: 'Google Drive' }}
        value={provider}
        onChange={(newProvider) => state.setState({ provider: newProvider })}
      />
      <PanelSelect
        label="Cloud account"
        options={CLOUD_MODES}
        value={mode}
        onChange={(newMode) => state.setState({ mode: newMode })}
      />
      {provider === 'googleDrive' && (
        <PanelCheckbox
          label="Accept Drive’s consent screen"
          isChecked={isAccepting}
          onChange={(isChecked) =>
            consentState.setState({ isAccepting: isChecked, isGranted: false })
          }
        />
      )}
      <p>Files in the cloud: {files.length}</p>
      <PanelButton label="Damage database" onClick={damageDatabase} />
      <PanelButton
        label="Repair"
        disabled={damagedFileName === null}
        onClick={() => databaseFault.setState({ damagedFileName: null })}
      />
    </PanelSection>
  );
}
