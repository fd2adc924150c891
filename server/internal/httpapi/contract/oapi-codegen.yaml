package: contract
output: contract.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
  embedded-spec: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  prefer-skip-optional-pointer: true
  prefer-skip-optional-pointer-with-omitzero: true
  overlay:
    path: go-types.overlay.yaml
compatibility:
  always-prefix-enum-values: true
