import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** A store that outlives the app. Change it with `setState`. */
export const persistedStore = <State extends object>(name: string, initial: State) =>
  create<State>()(persist(() => initial, { name: `tidebell.${name}`, storage: createJSONStorage(() => AsyncStorage) }));
