export const account = {
  openSettings: "Account and settings",
  signIn: "Sign in",
  expired: {
    title: "Sign in again",
    message: "Your session has ended. Everything on this phone is safe.",
  },
  purchaseOwned: "Your purchase belongs to another Toposcope account. Sign in with that one.",
  purchaseUnconfirmed: "The store has not confirmed your purchase yet. Try again in a moment.",
} as const;
