version: "2"

linters:
  enable:
    - bodyclose
    - copyloopvar
    - errname
    - errorlint
    - gocritic
    - gosec
    - intrange
    - misspell
    - modernize
    - nolintlint
    - revive
    - sloglint
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    gosec:
      excludes:
        - G104 # errcheck reports unchecked errors.
        - G115 # Reports every integer conversion.
        - G304 # Operators and tests choose the paths of data files.
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets:
      - std-error-handling
    rules:
      # Tests start programs, seed random numbers and echo requests on purpose.
      - path: _test\.go
        linters: [gosec]
      # A stand-in server has no use for a failed write to its client.
      - path: _test\.go
        linters: [errcheck]
        source: (io\.WriteString|\.Write)\(

issues:
  max-issues-per-linter: 0
  max-same-issues: 0

formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes: [hamzaban.app/server]
