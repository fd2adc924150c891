package httpapi

import (
	"context"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/httpapi/contract"
	"lullaleaf/server/internal/illustrator/kit"
)

// GetCatalog returns the fixed choices of the forms.
func (h *Handler) GetCatalog(
	_ context.Context, _ contract.GetCatalogRequestObject,
) (contract.GetCatalogResponseObject, error) {
	avatarOptions := h.Kit.ListAvatarOptions(book.AgeGroupChild)
	return contract.GetCatalog200JSONResponse{
		Themes:       convertAll(book.Themes, h.convertTheme),
		Morals:       convertAll(book.MoralIDs, h.convertMoral),
		Languages:    convertAll(book.Languages, h.convertLanguage),
		SkinTones:    convertAll(avatarOptions.SkinTones, convertColorOption),
		HairColors:   convertAll(avatarOptions.HairColors, convertColorOption),
		OutfitColors: convertAll(avatarOptions.OutfitColors, convertColorOption),
	}, nil
}

func (h *Handler) convertTheme(theme book.Theme) contract.ThemeOption {
	return contract.ThemeOption{ID: theme, Label: h.Writer.GetThemeLabel(theme, book.English)}
}

func (h *Handler) convertMoral(moralID book.MoralID) contract.MoralOption {
	return contract.MoralOption{ID: moralID, LabelByLanguage: contract.LabelByLanguage{
		En: h.Writer.GetMoralLabel(moralID, book.English),
		Hi: h.Writer.GetMoralLabel(moralID, book.Hindi),
		Ml: h.Writer.GetMoralLabel(moralID, book.Malayalam),
		Fr: h.Writer.GetMoralLabel(moralID, book.French),
	}}
}

func (h *Handler) convertLanguage(language book.Language) contract.LanguageOption {
	return contract.LanguageOption{ID: language, Label: h.Writer.GetLanguageLabel(language)}
}

func convertColorOption(option kit.Option) contract.ColorOption {
	return contract.ColorOption{ID: option.ID, Label: option.Label, Color: option.Swatch}
}
