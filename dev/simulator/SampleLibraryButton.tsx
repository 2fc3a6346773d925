import { useStore } from 'zustand';
import { usePreferences } from '@/stores/preferences';
import { buildSampleLibrary } from '../sample/sampleLibrary';
import { runSql, seedLibrary } from './appDependencies';
import { PanelButton } from './controls';
import { device } from './device';

async function loadSampleLibrary(): Promise<void> {
  const ownedTitles = (await runSql('select title from books')).flat();
  const goalYears = (await runSql('select year from goals')).flat();
  const { goals, ...records } = buildSampleLibrary(device.clock.now(), ownedTitles);
  await seedLibrary({ ...records, goals: goals.filter((goal) => !goalYears.includes(goal.year)) });
  usePreferences.setState({ isOnboardingDone: true });
}

export function SampleLibraryButton() {
  const { process } = useStore(device.lifecycle.state);
  return (
    <PanelButton
      label="Load sample library"
      disabled={process === 'killed'}
      onClick={loadSampleLibrary}
    />
  );
}
