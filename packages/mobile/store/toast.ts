import type { LucideIcon } from 'lucide-react-native';
import { create } from 'zustand';
import { describeFailure } from '../lib/failures';
import type { Tone } from '../theme';

interface Toast {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export const showToast = (toast: Toast): void => useToast.setState({ toast });
export const hideToast = (): void => useToast.setState({ toast: null });
export const showFailure = (error: unknown): void => showToast({ tone: 'red', message: describeFailure(error) });
