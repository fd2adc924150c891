package queue

import (
	"context"
	"errors"
	"fmt"

	"github.com/redis/go-redis/v9"
)

// ConnectRedis returns a client of the Redis at url, after one successful round trip.
func ConnectRedis(ctx context.Context, url string) (*redis.Client, error) {
	options, err := redis.ParseURL(url)
	if err != nil {
		// The parser's error quotes url, which can hold a password.
		return nil, errors.New("parse REDIS_URL: expected redis[s]://[user:password@]host:port[/database]")
	}
	options.ContextTimeoutEnabled = true
	client := redis.NewClient(options)
	if err := client.Ping(ctx).Err(); err != nil {
		return nil, fmt.Errorf("connect to Redis (set REDIS_URL): %w", errors.Join(err, client.Close()))
	}
	return client, nil
}
