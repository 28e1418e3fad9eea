import { parsePhoneLink, parseWebLink } from "./links";

it.each([
  ["+1 207 555 0100", "tel:+12075550100"],
  ["+44 (0) 20 7946-0000", "tel:+442079460000"],
  ["020/79460000; 020/79460001", "tel:02079460000"],
])("converts the phone number %s to %s", (text, expectedUrl) => {
  expect(parsePhoneLink(text)?.url).toBe(expectedUrl);
});

it.each([null, "ask at the hut", "*21*5550100#"])("rejects the phone number %s", (text) => {
  expect(parsePhoneLink(text)).toBeNull();
});

it("labels a web link with its host", () => {
  expect(parseWebLink("https://www.example.org/huts?id=1")).toEqual({
    url: "https://www.example.org/huts?id=1",
    label: "example.org",
  });
});

it.each([null, "javascript:alert(1)", "toposcope://search", "https://example.org@example.com"])(
  "rejects the web address %s",
  (text) => {
    expect(parseWebLink(text)).toBeNull();
  },
);
