import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Appearance = 'system' | 'light' | 'dark';

interface AppearanceState {
  appearance: Appearance;
}

export const useAppearanceStore = create<AppearanceState>()(
  persist((): AppearanceState => ({ appearance: 'system' }), {
    name: 'appearance',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setAppearance(appearance: Appearance): void {
  useAppearanceStore.setState({ appearance });
}
