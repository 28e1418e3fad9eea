/** Display text only, so that an adapter needs neither translations nor units. */
export interface LockScreenStatus {
  /** The notification's two lines. */
  title: string;
  body: string;
  /** The Live Activity's heading, figures and last line. */
  stateLabel: string;
  figures: { label: string; text: string }[];
  instruction: string | null;
  isRecording: boolean;
}

export interface LockScreenAlert {
  title: string;
  body: string;
}

/** Without the notification permission, the notifications are omitted and no method rejects. */
export interface LockScreenService {
  /** Silently replaces the previous status. */
  showStatus: (status: LockScreenStatus) => Promise<void>;
  clearStatus: () => Promise<void>;
  /** Sounds and vibrates, also while the app is in the foreground. */
  showAlert: (alert: LockScreenAlert) => Promise<void>;
  clearAlert: () => Promise<void>;
}
