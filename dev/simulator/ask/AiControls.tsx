import { useStore } from 'zustand';
import { PanelCheckbox, PanelSelect } from '../controls';
import { device } from '../device';

export function AiControls() {
  const { state } = device.onDeviceAi;
  const { availability, failure } = useStore(state);
  return (
    <>
      <PanelCheckbox
        label="On-device AI available"
        isChecked={availability === 'available'}
        onChange={(isChecked) =>
          state.setState({ availability: isChecked ? 'available' : 'unsupported' })
        }
      />
      {availability === 'available' ? (
        <PanelSelect
          label="AI model"
          options={{
            none: 'Answers',
            busy: 'Busy',
            refused: 'Refuses',
            unsupportedLanguage: 'Lacks the language',
          }}
          value={failure}
          onChange={(value) => state.setState({ failure: value })}
        />
      ) : (
        <PanelSelect
          label="AI model"
          options={{
            unsupported: 'Unsupported',
            downloadable: 'Downloadable',
            downloading: 'Downloading',
            disabled: 'Turned off',
          }}
          value={availability}
          onChange={(value) => state.setState({ availability: value })}
        />
      )}
    </>
  );
}
