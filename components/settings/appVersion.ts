import Constants from 'expo-constants';

export const VERSION_TEXT = `Version ${Constants.expoConfig?.version}`;
