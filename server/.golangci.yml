version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - nilerr
    - revive
    - unconvert
    - unparam
  settings:
    depguard:
      rules:
        production:
          files: ['**/server/cmd/**', '**/server/internal/**', '!$test', '!**/internal/apitest/**']
          deny:
            - pkg: lullaleaf/server/dev
              desc: Only dev/ and tests import from dev/.
        domain:
          files:
            - '**/server/internal/**'
            - '!$test'
            - '!**/internal/app/**'
            - '!**/internal/apitest/**'
            - '!**/internal/httpapi/**'
          deny:
            - pkg: lullaleaf/server/internal/app$
              desc: Only the entries import the composition root.
            - pkg: lullaleaf/server/internal/httpapi
              desc: Domain packages do not depend on HTTP.
            - pkg: lullaleaf/server/internal/generation
              desc: Domain packages do not depend on the pipeline.
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
