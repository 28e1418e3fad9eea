import { create } from "zustand";

export interface SnackbarContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface SnackbarState {
  /** Kept after hiding, for the exit animation. */
  content: SnackbarContent | null;
  /** Increases with each message, so that a repeated one restarts the timeout. */
  sequenceNumber: number;
  isVisible: boolean;
}

export const useSnackbarStore = create<SnackbarState>(() => ({
  content: null,
  sequenceNumber: 0,
  isVisible: false,
}));

/** Replaces the current snackbar, if there is one. */
export function showSnackbar(content: SnackbarContent): void {
  useSnackbarStore.setState((state) => ({
    content,
    sequenceNumber: state.sequenceNumber + 1,
    isVisible: true,
  }));
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ isVisible: false });
}
