version: "2"

run:
  build-tags: [reference]

linters:
  default: standard
  enable: [errorlint, gocritic, nilerr, revive, unconvert, unparam, usetesting]
  exclusions:
    presets: [std-error-handling]

formatters:
  enable: [gofmt]
