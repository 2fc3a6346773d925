import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { AboutScreen } from '@/screens/AboutScreen';
import { ActiveSessionScreen } from '@/screens/ActiveSessionScreen';
import { AddBookScreen } from '@/screens/AddBookScreen';
import { AskNotesScreen } from '@/screens/AskNotesScreen';
import { BookScreen } from '@/screens/BookScreen';
import { EditBookScreen } from '@/screens/EditBookScreen';
import { FinishedBooksScreen } from '@/screens/FinishedBooksScreen';
import { ImportScreen } from '@/screens/ImportScreen';
import { ManualEntryScreen } from '@/screens/ManualEntryScreen';
import { NoteEditorScreen } from '@/screens/NoteEditorScreen';
import { NotesScreen } from '@/screens/NotesScreen';
import { OnboardingScreen } from '@/screens/OnboardingScreen';
import { PaywallScreen } from '@/screens/PaywallScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { QuoteEditorScreen } from '@/screens/QuoteEditorScreen';
import { QuoteScanScreen } from '@/screens/QuoteScanScreen';
import { ReadScreen } from '@/screens/ReadScreen';
import { RestoreScreen } from '@/screens/RestoreScreen';
import { ScanBarcodeScreen } from '@/screens/ScanBarcodeScreen';
import { SessionSetupScreen } from '@/screens/SessionSetupScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { ShareComposerScreen } from '@/screens/ShareComposerScreen';
import { ShelfScreen } from '@/screens/ShelfScreen';
import { ShelfBackgroundScreen } from '@/screens/ShelfBackgroundScreen';
import { SubscriptionScreen } from '@/screens/SubscriptionScreen';
import { TrendsScreen } from '@/screens/TrendsScreen';
import { usePreferences } from '@/stores/preferences';
import { renderBookLayout } from './bookLayout';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator() {
  const isOnboardingDone = usePreferences((preferences) => preferences.isOnboardingDone);
  const isMotionReduced = useReducedMotion();
  return (
    // iOS 26's full-screen back swipe would compete with dragging a rating, chart or highlight.
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      {isOnboardingDone ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Shelf" component={ShelfScreen} />
          <Stack.Screen name="ManualEntry" component={ManualEntryScreen} />
          <Stack.Screen name="Book" component={BookScreen} />
          <Stack.Screen name="EditBook" component={EditBookScreen} />
          <Stack.Screen name="Read" component={ReadScreen} />
          <Stack.Screen name="Notes" component={NotesScreen} layout={renderBookLayout} />
          <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
          <Stack.Screen name="QuoteEditor" component={QuoteEditorScreen} />
          <Stack.Screen name="AskNotes" component={AskNotesScreen} layout={renderBookLayout} />
          <Stack.Screen name="Trends" component={TrendsScreen} />
          <Stack.Screen name="FinishedBooks" component={FinishedBooksScreen} />
          <Stack.Screen name="Subscription" component={SubscriptionScreen} />
          <Stack.Screen name="ShelfBackground" component={ShelfBackgroundScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          {/* Not `presentation: 'modal'`, which on iOS would cover the sheets and the session bar. */}
          <Stack.Group
            screenOptions={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
          >
            <Stack.Screen name="AddBook" component={AddBookScreen} />
            <Stack.Screen name="ScanBarcode" component={ScanBarcodeScreen} />
            <Stack.Screen name="SessionSetup" component={SessionSetupScreen} />
            <Stack.Screen name="ActiveSession" component={ActiveSessionScreen} />
            <Stack.Screen name="QuoteScan" component={QuoteScanScreen} layout={renderBookLayout} />
            <Stack.Screen name="ShareComposer" component={ShareComposerScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Group navigationKey={String(isOnboardingDone)}>
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
