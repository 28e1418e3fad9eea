version: "2"

run:
  build-tags: [faults, reference]

linters:
  default: standard
  enable: [errorlint, gocritic, nilerr, revive, unconvert, unparam, usetesting]
  exclusions:
    presets: [std-error-handling]

formatters:
  enable: [gofmt]
