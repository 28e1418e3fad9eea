export const account = {
  openSettings: "Account and settings",
  signIn: "Sign in",
  displayName: {
    label: "Display name",
    hint: "{{minLength}} to {{maxLength}} characters",
    tooShort: "Use at least {{minLength}} characters.",
    invalid: "This name has characters that cannot be shown.",
  },
  expired: {
    title: "Sign in again",
    message: "Your session has ended. Everything on this phone is safe.",
  },
  purchaseOwned: "Your purchase belongs to another Toposcope account. Sign in with that one.",
  purchaseUnconfirmed: "The store has not confirmed your purchase yet. Try again in a moment.",
} as const;
