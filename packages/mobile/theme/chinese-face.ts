import { NotoSansHK_400Regular } from '@expo-google-fonts/noto-sans-hk/400Regular';
import { NotoSansHK_600SemiBold } from '@expo-google-fonts/noto-sans-hk/600SemiBold';
import { FontDisplay, loadAsync } from 'expo-font';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';
import type { FontWeight } from './fonts';

const FILES = {
  NotoSansHK_400Regular: { uri: NotoSansHK_400Regular, display: FontDisplay.SWAP },
  NotoSansHK_600SemiBold: { uri: NotoSansHK_600SemiBold, display: FontDisplay.SWAP },
};

const faces = StyleSheet.create({
  regular: { fontFamily: 'NotoSansHK_400Regular' },
  bold: { fontFamily: 'NotoSansHK_600SemiBold' },
} satisfies Record<string, { fontFamily: keyof typeof FILES }>);

const useLoaded = create(() => false);

/** Each weight is 7 MB, so no screen waits for this. Until it is done, or if it fails, the system's face serves. */
export const loadChineseFace = (): Promise<void> =>
  loadAsync(FILES).then(
    () => useLoaded.setState(true),
    () => undefined,
  );

/** Undefined until the face has loaded. */
export const useChineseFace = (weight: FontWeight) =>
  useLoaded() ? faces[weight === 400 ? 'regular' : 'bold'] : undefined;
