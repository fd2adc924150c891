package profile

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lullaleaf/server/internal/apperror"
	"lullaleaf/server/internal/textnorm"
)

var (
	errItemNotFound = apperror.New(apperror.KindNotFound, "item_not_found",
		"We couldn’t find that person, word or place. It may have been deleted.")
	errTooManyItems = apperror.New(apperror.KindConflict, "too_many_items", fmt.Sprintf(
		"A child can have up to %d people, words and places. Delete one to add another.", MaxItemCount))
	errDuplicateItem = &apperror.Error{
		Kind: apperror.KindConflict, Code: "duplicate_item", Field: "label",
		Message: "That one is already on this child’s list.",
	}
)

// FindItem returns the profile's item with itemID, or an error of apperror.KindNotFound.
func (p Profile) FindItem(itemID uuid.UUID) (FamiliarItem, error) {
	index := slices.IndexFunc(p.Items, func(item FamiliarItem) bool { return item.ID == itemID })
	if index < 0 {
		return FamiliarItem{}, errItemNotFound
	}
	return p.Items[index], nil
}

// CreateItem adds an item to the profile, or returns the existing one with an equal kind and label.
// It returns errDuplicateItem instead when that would discard a relation or spelling of input.
func (s *Service) CreateItem(
	ctx context.Context, accountID, profileID uuid.UUID, input ItemFields,
) (item FamiliarItem, err error) {
	err = s.runWithProfile(ctx, accountID, profileID, func(tx *gorm.DB, profile Profile) error {
		fields, err := s.cleanItemFields(input, profile.Avatar)
		if err != nil {
			return err
		}
		if equalItem, exists := profile.findEqualItem(fields); exists {
			if fields.hasDetailMissingFrom(equalItem.ItemFields) {
				return errDuplicateItem
			}
			item = equalItem
			return nil
		}
		if len(profile.Items) >= MaxItemCount {
			return errTooManyItems
		}
		item = FamiliarItem{ID: uuid.New(), ProfileID: profileID, ItemFields: fields}
		if err := tx.Create(&item).Error; err != nil {
			return fmt.Errorf("create item of profile %s: %w", profileID, err)
		}
		return nil
	})
	return item, err
}

// UpdateItem replaces the fields of an item. Existing stories are not affected.
func (s *Service) UpdateItem(
	ctx context.Context, accountID, profileID, itemID uuid.UUID, input ItemFields,
) (item FamiliarItem, err error) {
	err = s.runWithProfile(ctx, accountID, profileID, func(tx *gorm.DB, profile Profile) error {
		if item, err = profile.FindItem(itemID); err != nil {
			return err
		}
		if item.ItemFields, err = s.cleanItemFields(input, profile.Avatar); err != nil {
			return err
		}
		if equalItem, exists := profile.findEqualItem(item.ItemFields); exists && equalItem.ID != itemID {
			return errDuplicateItem
		}
		if err := tx.Select("*").Updates(&item).Error; err != nil {
			return fmt.Errorf("update item %s: %w", itemID, err)
		}
		return nil
	})
	return item, err
}

// DeleteItem deletes an item. Existing stories are not affected.
func (s *Service) DeleteItem(ctx context.Context, accountID, profileID, itemID uuid.UUID) error {
	return s.runWithProfile(ctx, accountID, profileID, func(tx *gorm.DB, profile Profile) error {
		item, err := profile.FindItem(itemID)
		if err != nil {
			return err
		}
		if err := tx.Delete(&item).Error; err != nil {
			return fmt.Errorf("delete item %s: %w", itemID, err)
		}
		return nil
	})
}

func (p Profile) findEqualItem(fields ItemFields) (FamiliarItem, bool) {
	key := textnorm.FoldKey(fields.Label)
	for _, item := range p.Items {
		if item.Kind == fields.Kind && textnorm.FoldKey(item.Label) == key {
			return item, true
		}
	}
	return FamiliarItem{}, false
}

func (f ItemFields) hasDetailMissingFrom(stored ItemFields) bool {
	return (f.Relation != "" && f.Relation != stored.Relation) ||
		(f.LabelByLanguage != Spellings{} && f.LabelByLanguage != stored.LabelByLanguage)
}
