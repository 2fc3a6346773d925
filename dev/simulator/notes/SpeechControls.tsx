import { useStore } from 'zustand';
import { PanelSelect } from '../controls';
import { device } from '../device';

export function SpeechControls() {
  const { availability } = useStore(device.speech.state);
  return (
    <PanelSelect
      label="Transcription"
      options={{
        available: 'Available',
        permissionRequired: 'Not asked yet',
        permissionDenied: 'Denied',
        unsupported: 'Unsupported',
      }}
      value={availability}
      onChange={(value) => device.speech.state.setState({ availability: value })}
    />
  );
}
