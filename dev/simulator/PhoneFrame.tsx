import { useFonts } from 'expo-font';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { fontAssets } from '@/theme/fontAssets';
import { device } from './device';
import { StoreDialogs } from './pro/StoreDialogs';
import { HomeScreen } from './sessions/HomeScreen';
import { ScreenTimeDialogs } from './sessions/ScreenTimeDialogs';
import { StatusBar } from './StatusBar';
import { SystemSettings } from './SystemSettings';

/** The same width as the media query in simulator.css. */
const MIN_FRAMED_WIDTH = 760;
const FRAMED_INSETS = { top: 44, bottom: 28, left: 0, right: 0 };
const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

export function PhoneFrame({ children }: { children: ReactNode }) {
  useFonts(fontAssets);
  const { process } = useStore(device.lifecycle.state);
  const window = useWindowDimensions();
  const isFramed = window.width >= MIN_FRAMED_WIDTH;
  const [frame, setFrame] = useState({
    x: 0,
    y: 0,
    width: isFramed ? 390 : window.width,
    height: isFramed ? 844 : window.height,
  });
  return (
    <main className="phone" data-testid="phone">
      <div
        className="phone-layer"
        data-testid="app"
        style={{ visibility: process === 'foreground' ? 'visible' : 'hidden' }}
      >
        <View
          style={{ flex: 1 }}
          onLayout={({ nativeEvent: { layout } }) =>
            setFrame({ x: 0, y: 0, width: layout.width, height: layout.height })
          }
        >
          <SafeAreaFrameContext value={frame}>
            <SafeAreaInsetsContext value={isFramed ? FRAMED_INSETS : NO_INSETS}>
              {process !== 'killed' && children}
            </SafeAreaInsetsContext>
          </SafeAreaFrameContext>
        </View>
      </div>
      {process !== 'foreground' && <HomeScreen />}
      <ScreenTimeDialogs />
      <StoreDialogs />
      <SystemSettings />
      {isFramed && <StatusBar />}
    </main>
  );
}
