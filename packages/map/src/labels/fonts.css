/* Scripts that these subsets lack use the system font. */

@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url("@fontsource/inter/files/inter-latin-ext-500-normal.woff2");
  unicode-range: U+0100-02FF, U+1E00-1EFF;
}

@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url("@fontsource/inter/files/inter-latin-500-normal.woff2");
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+2000-206F, U+2212;
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url("@fontsource/inter/files/inter-latin-ext-600-normal.woff2");
  unicode-range: U+0100-02FF, U+1E00-1EFF;
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url("@fontsource/inter/files/inter-latin-600-normal.woff2");
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+2000-206F, U+2212;
}
