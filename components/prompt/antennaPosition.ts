import { Platform } from 'react-native';

/** An iPhone's NFC antenna is at its top edge. */
export const ANTENNA_POSITION = Platform.OS === 'ios' ? 'top' : 'back';
