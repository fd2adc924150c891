package main

import (
	"context"
	_ "embed"
	"encoding/json"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lullaleaf/server/dev/apiclient"
	"lullaleaf/server/dev/standin"
	"lullaleaf/server/internal/account"
	"lullaleaf/server/internal/billing"
	"lullaleaf/server/internal/httpapi/contract"
)

const demoEmail = "demo@example.com"

//go:embed demo.json
var demoJSON []byte

type demoChild struct {
	Profile contract.ProfileInput        `json:"profile"`
	Items   []contract.FamiliarItemInput `json:"items"`
	Stories []struct {
		contract.StoryInput
		ItemLabels []string `json:"itemLabels"`
	} `json:"stories"`
}

// seedDemoFamily creates the demo account through the API, unless it exists. It returns when the
// stories are queued.
func seedDemoFamily(ctx context.Context, client apiclient.Client, db *gorm.DB, mailbox *standin.Mailbox) error {
	var accountCount int64
	err := db.Model(&account.Account{}).Where("email = ?", demoEmail).Count(&accountCount).Error
	if err != nil || accountCount > 0 {
		return err
	}
	var children []demoChild
	if err := json.Unmarshal(demoJSON, &children); err != nil {
		return fmt.Errorf("parse demo.json: %w", err)
	}

	if client, err = client.SignIn(ctx, demoEmail, mailbox.GetCode); err != nil {
		return err
	}
	parent, err := apiclient.FetchJSON[contract.Account](ctx, client, http.MethodGet, "/account", nil)
	if err != nil {
		return err
	}
	if err := standin.GrantPlan(db, parent.ID, billing.Tier60); err != nil {
		return err
	}
	for _, child := range children {
		if err := seedChild(ctx, client, child); err != nil {
			return err
		}
	}
	return nil
}

func seedChild(ctx context.Context, client apiclient.Client, child demoChild) error {
	profile, err := apiclient.FetchJSON[contract.Profile](ctx, client, http.MethodPost, "/profiles", child.Profile)
	if err != nil {
		return err
	}
	itemsPath := fmt.Sprintf("/profiles/%s/items", profile.ID)
	itemIDByLabel := map[string]uuid.UUID{}
	for _, input := range child.Items {
		item, err := apiclient.FetchJSON[contract.FamiliarItem](ctx, client, http.MethodPost, itemsPath, input)
		if err != nil {
			return err
		}
		itemIDByLabel[item.Label] = item.ID
	}

	for _, story := range child.Stories {
		input := story.StoryInput
		input.ProfileID, input.ItemIDs = profile.ID, []uuid.UUID{}
		for _, label := range story.ItemLabels {
			input.ItemIDs = append(input.ItemIDs, itemIDByLabel[label])
		}
		if _, err := apiclient.FetchJSON[any](ctx, client, http.MethodPost, "/stories", input); err != nil {
			return err
		}
	}
	return nil
}
