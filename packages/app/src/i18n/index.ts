import { createInstance } from "i18next";

import { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Components call `useTranslation`. Code outside React calls `i18n.t`. */
export const i18n = createInstance({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // Text components do not parse markup, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

void i18n.init();
