package httpapi_test

import (
	"io"
	"net"
	"net/http"
	"net/url"
	"sync/atomic"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/apitest"
	"lullaleaf/server/internal/auth"
	"lullaleaf/server/internal/httpapi/contract"
)

// interruptibleWriter fails every write while isDown is true.
type interruptibleWriter struct {
	writer io.Writer
	isDown *atomic.Bool
}

func (w interruptibleWriter) Write(content []byte) (int, error) {
	if w.isDown.Load() {
		return 0, net.ErrClosed
	}
	return w.writer.Write(content)
}

func listenOnLoopback(t *testing.T) net.Listener {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	return listener
}

func forwardConnection(client net.Conn, address string, isDown *atomic.Bool) {
	defer client.Close()
	upstream, err := net.Dial("tcp", address)
	if err != nil {
		return
	}
	defer upstream.Close()
	go func() { _, _ = io.Copy(client, upstream) }()
	_, _ = io.Copy(interruptibleWriter{upstream, isDown}, client)
}

// withRedisProxy connects the server to Redis through a proxy that drops connections while isDown is true.
func withRedisProxy(t *testing.T, isDown *atomic.Bool) apitest.Option {
	listener := listenOnLoopback(t)
	return func(setup *apitest.Setup) {
		options, err := redis.ParseURL(setup.Environment["REDIS_URL"])
		require.NoError(t, err)
		go func() {
			for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
				go forwardConnection(client, options.Addr, isDown)
			}
		}()
		proxyURL, err := url.Parse(setup.Environment["REDIS_URL"])
		require.NoError(t, err)
		proxyURL.Host = listener.Addr().String()
		setup.Environment["REDIS_URL"] = proxyURL.String()
	}
}

func TestHealthReturns503OnlyWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	var isDown atomic.Bool
	client := apitest.NewServer(t, withRedisProxy(t, &isDown)).NewClient()

	isDown.Store(true)
	duringOutage := client.Send(t, http.MethodGet, "/health", nil)
	isDown.Store(false)
	afterOutage := client.Send(t, http.MethodGet, "/health", nil)

	assert.Equal(t, http.StatusServiceUnavailable, duringOutage.StatusCode)
	assert.Equal(t, http.StatusOK, afterOutage.StatusCode)
}

func TestStoryCreatedWhileRedisIsDownFinishesAfterwards(t *testing.T) {
	t.Parallel()
	var isDown atomic.Bool
	client := apitest.NewSignedInClient(t, withRedisProxy(t, &isDown))

	isDown.Store(true)
	queued := client.CreateStory(t, apitest.NewStoryInput(client.CreateProfile(t).ID))
	isDown.Store(false)

	assert.Equal(t, contract.StoryStatusReady, client.WaitUntilFinished(t, queued.ID).Status)
	assert.Contains(t, client.Server.Log.String(), "enqueue failed")
}

// smtpProxy lets a test decide the outcome of each of the server's SMTP connections.
type smtpProxy struct {
	listener       net.Listener
	mailboxAddress string
}

func newClientWithSMTPProxy(t *testing.T) (apitest.Client, smtpProxy) {
	t.Helper()
	proxy := smtpProxy{listener: listenOnLoopback(t)}
	_, port, err := net.SplitHostPort(proxy.listener.Addr().String())
	require.NoError(t, err)
	server := apitest.NewServer(t, func(setup *apitest.Setup) {
		proxy.mailboxAddress = net.JoinHostPort(setup.Environment["SMTP_HOST"], setup.Environment["SMTP_PORT"])
		setup.Environment["SMTP_PORT"] = port
	})
	return server.NewClient(), proxy
}

// startCodeRequest returns once the server has stored a code for parentEmail and is waiting for the
// SMTP greeting. finishRequest delivers or drops that email, and waits for the response.
func (p smtpProxy) startCodeRequest(t *testing.T, client apitest.Client) (finishRequest func(isDelivered bool)) {
	t.Helper()
	responses := make(chan apitest.Response, 1)
	go func() { responses <- postCodeRequest(t, client, parentEmail) }()
	connection, err := p.listener.Accept()
	require.NoError(t, err)
	return func(isDelivered bool) {
		if isDelivered {
			forwardConnection(connection, p.mailboxAddress, &atomic.Bool{})
		}
		connection.Close()
		<-responses
	}
}

func TestMailServerThatSendsNoGreetingGivesA503(t *testing.T) {
	t.Parallel()
	client, _ := newClientWithSMTPProxy(t)

	response := postCodeRequest(t, client, parentEmail)

	assert.Equal(t, http.StatusServiceUnavailable, response.StatusCode)
}

func TestResentCodeStaysValidWhenTheEarlierEmailFailsAfterIt(t *testing.T) {
	t.Parallel()
	client, proxy := newClientWithSMTPProxy(t)
	finishFirstRequest := proxy.startCodeRequest(t, client)
	finishSecondRequest := proxy.startCodeRequest(t, client)
	finishSecondRequest(true)
	finishFirstRequest(false)

	response := postCode(t, client, parentEmail, client.Server.Mailbox.GetCode(parentEmail))

	assert.Equal(t, http.StatusOK, response.StatusCode)
}

func TestUndeliveredCodesThatWereTriedCountTowardsTheAddressLimit(t *testing.T) {
	t.Parallel()
	client, proxy := newClientWithSMTPProxy(t)
	for range auth.MaxCodeRequestCount {
		finishRequest := proxy.startCodeRequest(t, client)
		postCode(t, client, parentEmail, "000000")
		finishRequest(false)
	}

	response := postCodeRequest(t, client, parentEmail)

	assert.Equal(t, http.StatusTooManyRequests, response.StatusCode)
}
