import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTheme } from 'react-native-paper';

/** Gives the status and navigation bar icons contrast with the enclosing theme. */
export function SystemBars(): ReactElement {
  const iconStyle = useTheme().dark ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={iconStyle} />
      <NavigationBar style={iconStyle} />
    </>
  );
}
