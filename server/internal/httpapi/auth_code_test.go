package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/dev/standin"
	"lullaleaf/server/internal/apitest"
	"lullaleaf/server/internal/auth"
	"lullaleaf/server/internal/httpapi/contract"
)

const parentEmail = "parent@example.com"

func postCodeRequest(t *testing.T, client apitest.Client, email string) apitest.Response {
	t.Helper()
	return client.Send(t, http.MethodPost, "/auth/code", contract.SignInCodeRequest{Email: email})
}

func receiveCode(t *testing.T, client apitest.Client, email string) string {
	t.Helper()
	apitest.RequireStatus(t, postCodeRequest(t, client, email), http.StatusNoContent)
	return client.Server.Mailbox.GetCode(email)
}

func postCode(t *testing.T, client apitest.Client, email, code string) apitest.Response {
	t.Helper()
	return client.Send(t, http.MethodPost, "/auth/verify", contract.SignInCodeVerification{Email: email, Code: code})
}

func buildWrongCode(code string) string {
	return code[:5] + fmt.Sprint((code[5]-'0'+1)%10)
}

func TestSignInTreatsCaseAndSpacesOfAnEmailAsOneAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	first := server.SignIn(t, " Parent@Example.COM ")
	second := server.SignIn(t, "parent@example.com")

	assert.Equal(t, first.AccountID, second.AccountID)
	assert.Equal(t, "parent@example.com", first.GetAccount(t).Email)
}

func TestSignInAcceptsACodePastedWithASpace(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()
	code := receiveCode(t, client, parentEmail)

	response := postCode(t, client, parentEmail, code[:3]+" "+code[3:])

	assert.Equal(t, http.StatusOK, response.StatusCode)
}

func TestSignInAcceptsACodeThatStartsWithZero(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()
	var email, code string
	for index := 0; !strings.HasPrefix(code, "0"); index++ {
		require.Less(t, index, 500, "no code started with 0")
		email = fmt.Sprintf("parent%d@example.com", index)
		code = receiveCode(t, client, email)
	}

	response := postCode(t, client, email, code)

	assert.Equal(t, http.StatusOK, response.StatusCode)
}

func TestSignInRefusesAMalformedEmailAtItsField(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()

	response := postCodeRequest(t, client, "parent@example")

	apitest.AssertFieldError(t, response, "email", "invalid_email")
}

func TestSignInCodeIsValidOnceUnderParallelRequests(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()
	code := receiveCode(t, client, parentEmail)

	actual := apitest.CountStatusesInParallel(4, func(int) apitest.Response {
		return postCode(t, client, parentEmail, code)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 3}, actual)
}

func TestSignInCodeIsValidForTenMinutes(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()
	expectedStatusByAge := map[string]int{"9 minutes": http.StatusOK, "10 minutes": http.StatusUnprocessableEntity}
	for age, expectedStatus := range expectedStatusByAge {
		t.Run(age, func(t *testing.T) {
			code := receiveCode(t, client, parentEmail)
			client.Server.ExecuteSQL(t, "UPDATE sign_in_codes SET expires_at = expires_at - ?::interval", age)

			response := postCode(t, client, parentEmail, code)

			assert.Equal(t, expectedStatus, response.StatusCode)
		})
	}
}

func TestSignInCodeIsAcceptedOnTheFifthAttempt(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()
	code := receiveCode(t, client, parentEmail)
	for range auth.MaxCodeAttemptCount - 1 {
		apitest.AssertFieldError(t, postCode(t, client, parentEmail, buildWrongCode(code)), "code", "wrong_code")
	}

	response := postCode(t, client, parentEmail, code)

	assert.Equal(t, http.StatusOK, response.StatusCode)
}

func TestSignInCodeIsRefusedAfterFiveParallelWrongAttempts(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()
	code := receiveCode(t, client, parentEmail)
	apitest.CountStatusesInParallel(auth.MaxCodeAttemptCount, func(int) apitest.Response {
		return postCode(t, client, parentEmail, buildWrongCode(code))
	})

	response := postCode(t, client, parentEmail, code)

	apitest.AssertFieldError(t, response, "code", "too_many_attempts")
}

func TestSignInCodeIsRefusedForAnotherAddress(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()
	code := receiveCode(t, client, parentEmail)

	response := postCode(t, client, "other@example.com", code)

	apitest.AssertFieldError(t, response, "code", "expired_code")
}

func TestSignInCodeAndItsAddressAreStoredHashed(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()

	code := receiveCode(t, client, parentEmail)

	var row string
	require.NoError(t, client.Server.DB.Raw("SELECT email_hash || ' ' || code_hash FROM sign_in_codes").Scan(&row).Error)
	assert.Regexp(t, `^[0-9]{6}$`, code)
	assert.Regexp(t, `^[0-9a-f]{64} [0-9a-f]{64}$`, row)
}

func TestCodeRequestsAreLimitedPerAddress(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()

	actual := apitest.CountStatusesInParallel(auth.MaxCodeRequestCount+2, func(int) apitest.Response {
		return postCodeRequest(t, client, parentEmail)
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: auth.MaxCodeRequestCount, http.StatusTooManyRequests: 2}, actual)
	assert.Equal(t, http.StatusNoContent, postCodeRequest(t, client, "other@example.com").StatusCode)
}

func TestCodeRequestLimitResetsAfterAnHour(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()
	for range auth.MaxCodeRequestCount {
		receiveCode(t, client, parentEmail)
	}
	client.Server.ExecuteSQL(t, "UPDATE sign_in_codes SET window_ends_at = window_ends_at - interval '1 hour'")

	response := postCodeRequest(t, client, parentEmail)

	assert.Equal(t, http.StatusNoContent, response.StatusCode)
}

func TestCodeRequestsAreLimitedPerClient(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		trustedProxies, addressFormat string
		expectedAcceptedCount         int
	}{
		"a forged X-Forwarded-For is ignored":    {"", "192.0.2.%d", 3},
		"clients behind a trusted proxy differ":  {"127.0.0.1", "192.0.2.%d", 5},
		"addresses of one IPv6 prefix are equal": {"127.0.0.1", "2001:db8::%d", 3},
	} {
		t.Run(name, func(t *testing.T) {
			client := apitest.NewServer(t, apitest.WithEnvironment(map[string]string{
				"SIGN_IN_REQUESTS_PER_MINUTE": "3", "TRUSTED_PROXIES": testCase.trustedProxies,
			})).NewClient()

			actual := apitest.CountStatusesInParallel(5, func(index int) apitest.Response {
				forwarded := client.WithHeader("X-Forwarded-For", fmt.Sprintf(testCase.addressFormat, index+1))
				return postCodeRequest(t, forwarded, fmt.Sprintf("parent%d@example.com", index))
			})

			assert.Equal(t, testCase.expectedAcceptedCount, actual[http.StatusNoContent])
			assert.Equal(t, 5-testCase.expectedAcceptedCount, actual[http.StatusTooManyRequests])
		})
	}
}

func TestUndeliveredCodesDoNotCountTowardsTheAddressLimit(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()
	email := "parent@" + standin.RejectedDomain
	for range auth.MaxCodeRequestCount {
		postCodeRequest(t, client, email)
	}

	response := postCodeRequest(t, client, email)

	actual := apitest.DecodeBody[contract.Error](t, response, http.StatusServiceUnavailable)
	assert.Equal(t, "mail_unavailable", actual.Code)
}

func TestCodeIsNotSentInCleartextWhenTLSIsRequired(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithEnvironment(map[string]string{"SMTP_REQUIRE_TLS": "true"}))

	response := postCodeRequest(t, server.NewClient(), parentEmail)

	assert.Equal(t, http.StatusServiceUnavailable, response.StatusCode)
	assert.Empty(t, server.Mailbox.GetCode(parentEmail))
}
