export const common = {
  back: "Back",
  cancel: "Cancel",
  close: "Close",
  delete: "Delete",
  loading: "Loading",
  name: "Name",
  nameRequired: "Enter a name.",
  nameTooLong: "Use at most {{maxLength}} characters.",
  offline: "Offline · Showing what is on this phone",
  openSettings: "Open Settings",
  rename: "Rename",
  showMore: "Show more",
  retry: "Try again",
  save: "Save",
  undo: "Undo",
  tabs: {
    map: "Map",
    finder: "Finder",
  },
  startupFailed: "Toposcope could not start",
  unknownLink: {
    title: "Off the map",
    message: "This link does not lead anywhere in Toposcope.",
    action: "Go to the map",
  },
  errors: {
    offline: {
      title: "You are offline",
      message: "This needs a connection. Try again when you have signal.",
    },
    unreachable: {
      title: "No connection",
      message: "Toposcope could not reach its server. Check your connection and try again.",
    },
    timeout: {
      title: "The connection is too slow",
      message: "The server took too long to answer. Try again where the signal is better.",
    },
    notFound: {
      title: "Not found",
      message: "This is no longer available. It may have been removed.",
    },
    rateLimited: {
      title: "Too many attempts",
      message: "Wait a moment, then try again.",
    },
    signedOut: {
      title: "You are signed out",
      message: "Sign in, then try again.",
    },
    premiumRequired: {
      title: "This needs Premium",
      message: "Your account has no active subscription. Check your plan in Settings.",
    },
    server: {
      title: "The server has a problem",
      message: "Something failed on our side. Try again in a moment.",
    },
    storageFull: {
      title: "Your phone is full",
      message: "Free some storage on your phone, then try again.",
    },
    appOutdated: {
      title: "Update Toposcope",
      message: "Your data was saved by a newer version and is safe. Update the app to open it.",
    },
    unknown: {
      title: "Something went wrong",
      message: "That did not work. What you have saved is safe.",
    },
  },
} as const;
