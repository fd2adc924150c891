overlay: 1.0.0
info:
  title: Maps schemas of openapi.yaml to the types of package book
  version: 1.0.0
actions:
  - target: $.components.schemas.Language
    update: { x-go-type: book.Language }
  - target: $.components.schemas.AgeBand
    update: { x-go-type: book.AgeBand }
  - target: $.components.schemas.Pronoun
    update: { x-go-type: book.Pronoun }
  - target: $.components.schemas.Theme
    update: { x-go-type: book.Theme }
  - target: $.components.schemas.MoralId
    update: { x-go-type: book.MoralID }
  - target: $.components.schemas.ItemKind
    update: { x-go-type: book.ItemKind }
  - target: $.components.schemas.AgeGroup
    update: { x-go-type: book.AgeGroup }
  - target: $.components.schemas.Avatar
    update:
      x-go-type: book.Avatar
      x-go-type-import: { path: lullaleaf/server/internal/book }
      x-go-type-skip-optional-pointer: false
  - target: $.components.schemas.*.properties.itemIds
    update: { x-go-name: ItemIDs }
  - target: $.components.schemas.PersonDescription
    update: { x-go-type-skip-optional-pointer: false }
  - target: $.components.schemas.*.properties[?(@.nullable == true)]
    update: { x-go-type-skip-optional-pointer: false }
