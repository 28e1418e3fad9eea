/** A `tel:`, `http:` or `https:` address. Imported text must not open any other scheme. */
export interface ExternalLink {
  url: string;
  label: string;
}

/** Takes the first number of a list. Returns null for text that is not a plain number. */
export function parsePhoneLink(text: string | null | undefined): ExternalLink | null {
  const label = text?.split(/[;,]/)[0]?.trim() ?? "";
  // The trunk prefix of "+43 (0) 512" is not dialled after a country code.
  const number = label.replace(/^(\+\d+\s*)\(0\)/, "$1").replace(/[\s()./-]/g, "");
  return /^\+?\d{4,}$/.test(number) ? { url: `tel:${number}`, label } : null;
}

/** Labels the link with its host. Returns null for an address with credentials before the host. */
export function parseWebLink(text: string | null | undefined): ExternalLink | null {
  const [url, host] = text?.match(/^https?:\/\/(?:www\.)?([^\s/?#@\\]+)(?:[/?#]\S*)?$/) ?? [];
  return url && host ? { url, label: host } : null;
}
