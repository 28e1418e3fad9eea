export const legal = {
  attributions: {
    title: "Data sources",
    introduction: "Toposcope's maps, terrain and summits come from these sources.",
    empty: "The server has no map data yet",
    software:
      "Maps are drawn with MapLibre GL JS (BSD licence). The typeface is Inter (SIL Open Font License), and the icons are Ionicons (MIT licence).",
  },
  terms: {
    link: "Terms",
    title: "Terms of use",
    summary:
      "Toposcope helps you plan and find your way. It cannot tell you that a route is safe: that decision is always yours.",
    sections: [
      {
        heading: "In the mountains",
        text: "Maps, trails, times, forecasts, snow depths and schedules can be wrong or out of date. Steepness comes from a terrain model that misses small slopes, and it is not an avalanche forecast. Read the local bulletin, and carry a way to navigate that needs no battery.",
      },
      {
        heading: "Plans",
        text: "The free plan keeps 3 routes, and shows the 3D map and names peaks within 5 km of you. Lifetime removes that distance limit and nothing else. Premium removes every limit, and adds offline regions and flyover videos. No plan shows advertising.",
      },
      {
        heading: "Payment and cancelling",
        text: "Your app store bills you and handles refunds. A subscription renews until you cancel it in the store, and a free trial becomes a paid subscription unless you cancel at least a day before it ends. Deleting the app or your account does not cancel it.",
      },
      {
        heading: "When Premium ends",
        text: "Your routes, activities and downloaded regions stay on your phone. If a renewal cannot be checked because you have no signal, Premium keeps working for 14 more days.",
      },
      {
        heading: "Your account",
        text: "You need an account only for challenges, offline regions and flyover videos. A purchase belongs to one account at a time. Your display name is public, so choose one that does not offend or impersonate anyone, and log only summits that you climbed.",
      },
      {
        heading: "Your content and map data",
        text: "Your routes and tracks are yours, and you can export them as GPX on any plan. Map data, photos and articles belong to their sources and stay under their licences.",
      },
    ],
  },
  privacy: {
    link: "Privacy",
    title: "Privacy",
    summary:
      "Your tracks and what your camera sees stay on your phone, unless you share them or export a flyover video. Toposcope has no advertising and no analytics, and talks only to its own server and your app store.",
    sections: [
      {
        heading: "On your phone",
        text: "Routes, recorded activities, climbed peaks, downloaded maps, settings and your last position are stored on this phone, and can be part of its own backup. Camera pictures are used only to line labels up with the view, and for photos that you choose to share.",
      },
      {
        heading: "Location",
        text: "Your position is used on the phone, and in the background only while you record. The server receives the map areas, searches and forecast places that you ask for, which can show roughly where you are. Of these, only region downloads carry your sign-in, so that your plan can be checked. The request log holds neither those places nor your IP address. To limit abuse, some requests are counted for about a minute under a hash of your IP address.",
      },
      {
        heading: "If you sign in",
        text: "The server stores your email address, your display name and a record of each sign-in. Your address is used only to send you codes. To limit abuse, it counts code requests for an hour under a hash of your address and of your IP address.",
      },
      {
        heading: "Challenges",
        text: "For a verified climb, the server receives the summit, the time and the activity's identifier, but not the track. Leaderboards show your display name and your number of summits to others.",
      },
      {
        heading: "Offline regions",
        text: "Choosing or downloading a region sends its rectangle to the server, which keeps no record of who asked for it. While you are online, the app renews the forecasts, snow depths, huts and lifts of your regions every few hours, without your sign-in.",
      },
      {
        heading: "Flyover videos",
        text: "Exporting a video sends the line, name and type of that route or activity to the server, with your sign-in but without the times of your track. The server erases the line when the export ends. Only you can download the video, which is deleted after 7 days.",
      },
      {
        heading: "Purchases",
        text: "Apple or Google handles the payment, and Toposcope never sees your card. When you are signed in, the server checks the receipt with the store and keeps the plan, its expiry date and the store's reference.",
      },
      {
        heading: "Deleting your data",
        text: "Delete account, in Settings, removes your account, challenge results, purchase records and videos from the server at once. Deleting the app removes what is on the phone.",
      },
    ],
  },
} as const;
