/** In `keyValueStorage`, which stays readable when the keychain is locked. Holds a User as JSON. */
export const USER_KEY = "toposcope.user";
/** In `secureStorage`. */
export const REFRESH_TOKEN_KEY = "toposcope.refreshToken";
