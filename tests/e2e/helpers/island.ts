/** The sample island's first view, where the simulated phone stands by default. */
export const SUMMIT_NAME = "Großer Valdurn";
export const TOWN_NAME = "Sankt Aurin";
export const CABLE_CAR_NAME = "Valdurnbahn";
/** Visible from the first view, 24 km away, and so outside the default offline region. */
export const DISTANT_SUMMIT_NAME = "Monte Sorapiana";
