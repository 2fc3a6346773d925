import { useStore } from 'zustand';
import { PanelSelect } from '../controls';
import { device } from '../device';

export function RecognitionControls() {
  const { state } = device.textRecognition;
  return (
    <PanelSelect
      label="Text recognition"
      options={{ normal: 'Reads the sample', noText: 'Finds no text', failure: 'Fails' }}
      value={useStore(state).mode}
      onChange={(mode) => state.setState({ mode })}
    />
  );
}
