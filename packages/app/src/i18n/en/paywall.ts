export const paywall = {
  reasons: {
    general: {
      title: "Go further",
      message: "Premium removes every limit:",
    },
    saveRoute: {
      title: "Keep every route",
      message: "You have reached the free limit of {{routeCount}} saved routes. Premium adds:",
    },
    distantMap: {
      title: "Explore it all in 3D",
      message: "The free map is 3D within {{radius}} of you, and flat beyond. Unlock:",
    },
    distantPeaks: {
      title: "Name the whole horizon",
      message: "The free Finder names the peaks within {{radius}} of you. Unlock:",
    },
    offlineRegion: {
      title: "Take the map offline",
      message: "Downloading a region needs Premium, which adds:",
    },
    flyoverExport: {
      title: "Share your flyover",
      message: "Exporting a video needs Premium, which adds:",
    },
  },
  benefits: {
    distantMap: "3D maps and peak finder at any distance",
    offlineRegion: "Offline regions",
    saveRoute: "Unlimited routes and flyover videos",
  },
  notIncluded: "Not included: {{benefit}}",
  plansLabel: "Plans",
  plans: {
    yearly: {
      name: "Yearly",
      description: "Billed yearly",
      action: "Subscribe for {{priceText}} a year",
      terms: "Renews every year. Cancel any time.",
    },
    monthly: {
      name: "Monthly",
      description: "Billed monthly",
      action: "Subscribe for {{priceText}} a month",
      terms: "Renews every month. Cancel any time.",
    },
    lifetime: {
      name: "Lifetime",
      description: "3D maps and peak finder only",
      action: "Buy for {{priceText}}",
      terms: "One payment, no subscription.",
    },
  },
  trial: {
    description: "{{trialDays}} days free, then billed yearly",
    action: "Start {{trialDays}}-day free trial",
    terms: "Then {{priceText}} a year. Cancel any time.",
  },
  owned: "Owned",
  lifetimeKeepsLimit: "Lifetime does not lift this limit. Premium does.",
  restore: "Restore purchases",
  unavailable: {
    title: "The store is unavailable",
    message: "Plans cannot be bought right now. What you already have keeps working.",
    offline: "Buying needs a connection. Try again when you have signal.",
  },
  unlocked: {
    premium: "Premium is active",
    lifetime: "3D maps and the peak finder are unlocked",
  },
  outcomes: {
    alreadyOwned: { title: "You already own this plan", message: "You were not charged again." },
    cancelled: { title: "Purchase cancelled", message: "You were not charged." },
    failed: {
      title: "The purchase failed",
      message: "Check your payment method in the store, then try again.",
    },
    lifetimeOnly: {
      title: "Lifetime is yours",
      message: "3D maps and the peak finder are unlocked. This limit still needs Premium.",
    },
    nothingToRestore: {
      title: "Nothing to restore",
      message:
        "This store account has no active plan. If you bought one in another store, sign in.",
    },
    pending: {
      title: "Purchase pending",
      message: "Your plan unlocks as soon as the store confirms the payment.",
    },
    restoreFailed: { title: "Restoring failed", message: "Try again in a moment." },
    unavailable: {
      title: "The store is unavailable",
      message: "Check your connection, then try again.",
    },
  },
  locks: {
    map: "Unlock 3D beyond {{radius}}",
    peaks_one: "Unlock 1 peak beyond {{radius}}",
    peaks_other: "Unlock {{count}} peaks beyond {{radius}}",
    allPeaks: {
      title: "No peaks within {{radius}}",
      message: "The summits in sight are farther than the free plan reaches.",
    },
  },
} as const;
