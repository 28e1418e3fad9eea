export const signIn = {
  reasons: {
    general: "Join the monthly challenge, and use your plan on all your phones.",
    challenges: "An account counts your summits and puts you on the leaderboard.",
    flyoverExport: "Videos are made for your account. The export starts once you are signed in.",
    offlineRegion: "Offline regions need an account. The download starts once you are signed in.",
  },
  rateLimited_one: "Too many codes were requested. Try again in a minute.",
  rateLimited_other: "Too many codes were requested. Try again in {{count}} minutes.",
  email: {
    label: "Email",
    placeholder: "name@example.org",
    hint: "New here? This also creates your account.",
    invalid: "Enter an address like name@example.org.",
    submit: "Send code",
  },
  code: {
    title: "Check your email",
    message: "We sent a code to {{email}}. It works for 10 minutes.",
    label: "Six-digit code",
    checking: "Checking the code",
    wrong_one: "That code is not right. You have 1 try left.",
    wrong_other: "That code is not right. You have {{count}} tries left.",
    expired: "This code has expired. Send a new one to continue.",
    locked: "This code is locked after too many wrong tries. Send a new one to continue.",
    resend: "Send a new code",
    resendIn: "No email? Send a new code in {{remainingS}} s",
    resent: "A new code is on its way",
  },
  displayName: {
    title: "Choose a name",
    message: "Other climbers see it on challenge leaderboards. Your email stays private.",
  },
} as const;
