import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Linking } from 'react-native';
import type { MicrophonePermission } from '../types';

function toPermission({ granted, canAskAgain }: { granted: boolean; canAskAgain: boolean }): MicrophonePermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

export async function checkPermission(): Promise<MicrophonePermission> {
  return toPermission(await getRecordingPermissionsAsync());
}

export async function requestPermission(): Promise<MicrophonePermission> {
  return toPermission(await requestRecordingPermissionsAsync());
}

/** A phone's permission changes only while the app is away, so the check on its return covers it. */
export function onPermissionChange(_listener: () => void): () => void {
  return () => {};
}

/** Null where an app cannot open the settings. */
export const openSystemSettings: (() => Promise<void>) | null = () => Linking.openSettings();
