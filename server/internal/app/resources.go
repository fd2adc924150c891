package app

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/sethvargo/go-limiter"
	"github.com/sethvargo/go-limiter/memorystore"
	"gorm.io/gorm"

	"lullaleaf/server/internal/database"
	"lullaleaf/server/internal/media"
	"lullaleaf/server/internal/queue"
)

// resources holds what a process opens at start-up and closes at exit.
type resources struct {
	db            *gorm.DB
	pool          *sql.DB
	redis         *redis.Client
	files         *media.Store
	signInLimiter limiter.Store
	closers       []func() error
}

// openAll also migrates the database. The caller calls closeAll, even after an error.
func (r *resources) openAll(ctx context.Context, config Config) (err error) {
	if r.db, r.pool, err = database.Open(config.DatabaseURL, config.DatabasePoolSize); err != nil {
		return err
	}
	r.closers = append(r.closers, r.pool.Close)

	if r.redis, err = queue.ConnectRedis(ctx, config.RedisURL); err != nil {
		return err
	}
	r.closers = append(r.closers, r.redis.Close)

	if r.files, err = media.OpenStore(config.MediaDirectory); err != nil {
		return fmt.Errorf("open media directory (set MEDIA_DIRECTORY): %w", err)
	}
	r.closers = append(r.closers, r.files.Close)

	r.signInLimiter, err = memorystore.New(&memorystore.Config{
		Tokens: uint64(config.SignInRequestsPerMinute), Interval: time.Minute,
		SweepInterval: time.Minute, SweepMinTTL: 2 * time.Minute,
	})
	if err != nil {
		return fmt.Errorf("create sign-in rate limiter: %w", err)
	}
	r.closers = append(r.closers, func() error { return r.signInLimiter.Close(context.Background()) })

	return database.Migrate(ctx, r.pool)
}

func (r *resources) closeAll() (err error) {
	for _, closeResource := range r.closers {
		err = errors.Join(err, closeResource())
	}
	return err
}

func (r *resources) checkHealth(ctx context.Context) error {
	return errors.Join(r.pool.PingContext(ctx), r.redis.Ping(ctx).Err())
}
