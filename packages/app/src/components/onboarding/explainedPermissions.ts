/** The permissions that onboarding asks for, in order, and that Settings lists. */
export const EXPLAINED_PERMISSIONS = ["camera", "location", "backgroundLocation"] as const;

export type ExplainedPermission = (typeof EXPLAINED_PERMISSIONS)[number];
