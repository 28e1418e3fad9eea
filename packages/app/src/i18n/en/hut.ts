export const hut = {
  kind: "Mountain hut",
  status: { open: "Open", closed: "Closed", unknown: "Status unknown" },
  closedByOperator: "The operator reports the hut closed, whatever its usual season.",
  checkAhead: "Check with the hut before you rely on a meal or a bed.",
  overnightSeason: "Overnight season",
  diningHours: "Dining hours",
  openingHours: "Opening hours",
  notPublished: "Not published",
  phone: "Phone",
  website: "Website",
  call: "Call",
  nearbyCableCars: "Next cable cars nearby",
} as const;
