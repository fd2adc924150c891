// Package app is the composition root that both entry points and the tests share.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"lullaleaf/server/internal/auth"
	"lullaleaf/server/internal/avatar"
	"lullaleaf/server/internal/billing"
	"lullaleaf/server/internal/erasure"
	"lullaleaf/server/internal/generation"
	"lullaleaf/server/internal/httpapi"
	"lullaleaf/server/internal/media"
	"lullaleaf/server/internal/pdfexport"
	"lullaleaf/server/internal/profile"
	"lullaleaf/server/internal/queue"
	"lullaleaf/server/internal/sleep"
	"lullaleaf/server/internal/story"
	"lullaleaf/server/internal/talk"
)

// App is one server process.
type App struct {
	// Handler serves the API. An entry point can wrap it before Run.
	Handler http.Handler
	// Listener is bound to Config.HTTPAddress, and is nil for RoleWorker.
	Listener net.Listener

	resources
	config       Config
	logger       *slog.Logger
	queue        *queue.Queue
	worker       generation.Worker
	periodicJobs []periodicJob
}

// New connects to PostgreSQL and Redis, migrates, and binds the HTTP address. The caller must then
// call Run, which releases all of these.
func New(ctx context.Context, config Config, dependencies Dependencies) (*App, error) {
	a := &App{config: config, logger: dependencies.Logger}
	if err := a.initialize(ctx, dependencies); err != nil {
		return nil, errors.Join(err, a.closeAll())
	}
	return a, nil
}

func (a *App) initialize(ctx context.Context, dependencies Dependencies) (err error) {
	if err := a.openAll(ctx, a.config); err != nil {
		return err
	}
	a.Handler, err = httpapi.NewRouter(a.wireServices(dependencies), httpapi.RouterOptions{
		Logger: a.logger, SignInLimiter: a.signInLimiter, TrustedProxies: a.config.TrustedProxies,
	})
	if err != nil || a.config.Role == RoleWorker {
		return err
	}
	if a.Listener, err = net.Listen("tcp", a.config.HTTPAddress); err != nil {
		return fmt.Errorf("bind HTTP address (set HTTP_ADDRESS): %w", err)
	}
	return nil
}

// wireServices sets the worker and the periodic jobs, and returns the handler of the API.
func (a *App) wireServices(dependencies Dependencies) *httpapi.Handler {
	config := a.config
	a.queue = queue.New(a.redis, config.QueueName, a.logger)
	authService := auth.NewService(a.db, config.SessionSecret, config.SMTP, config.OIDCProviders)
	stories := story.NewService(a.db, a.files, a.queue, dependencies.writer, dependencies.checker, a.logger)
	billingService := billing.NewService(a.db, dependencies.StoreByName, a.logger)

	a.worker = generation.Worker{Pipeline: dependencies.Pipeline, Stories: stories, Logger: a.logger}
	a.periodicJobs = []periodicJob{
		{"reconcile stories", generation.ReconcileInterval, func(ctx context.Context) error {
			return generation.ReconcileStories(ctx, stories)
		}},
		{"delete expired sign-in rows", time.Hour, authService.DeleteExpiredRows},
		{"verify subscriptions", billing.VerificationPollInterval, billingService.VerifyDueSubscriptions},
	}

	return &httpapi.Handler{
		Auth:       authService,
		Billing:    billingService,
		Profiles:   profile.NewService(a.db, dependencies.checker, dependencies.lexicon, dependencies.kit),
		Stories:    stories,
		PDFExports: pdfexport.NewService(a.db, a.files, stories),
		Talk:       talk.NewService(a.db, dependencies.talkCatalog, stories),
		Erasure:    erasure.NewService(a.db, stories),
		Writer:     dependencies.writer,
		Kit:        dependencies.kit,
		Media: media.NewLibrary(a.files,
			avatar.NewPortraitGenerator(dependencies.illustrator),
			sleep.NewAudioGenerator(),
			talk.NewIconGenerator(dependencies.talkCatalog, dependencies.kit),
			talk.NewPictureGenerator(dependencies.illustrator),
		),
		Signer:      media.NewSigner(config.MediaURLSecret),
		CheckHealth: a.checkHealth,
	}
}
