package httpapi_test

import (
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/apitest"
	"lullaleaf/server/internal/book"
)

var loadSpec = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
})

// specOperation is one operation of openapi.yaml.
type specOperation struct {
	*openapi3.Operation
	method, path string
}

func (o specOperation) requiresSession() bool {
	return o.Security == nil || len(*o.Security) > 0
}

func (o specOperation) hasBody() bool {
	return o.RequestBody != nil
}

func (o specOperation) getBodySchema() *openapi3.Schema {
	return o.RequestBody.Value.Content.Get("application/json").Schema.Value
}

func listSpecOperations(t *testing.T) (operations []specOperation) {
	t.Helper()
	spec, err := loadSpec()
	require.NoError(t, err)
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operations = append(operations, specOperation{Operation: operation, method: method, path: path})
		}
	}
	return operations
}

// runForOperations runs one subtest for each operation that isSelected accepts.
func runForOperations(t *testing.T, isSelected func(specOperation) bool, runTest func(*testing.T, specOperation)) {
	t.Helper()
	selectedCount := 0
	for _, operation := range listSpecOperations(t) {
		if isSelected(operation) {
			selectedCount++
			t.Run(operation.OperationID, func(t *testing.T) { runTest(t, operation) })
		}
	}
	require.Positive(t, selectedCount)
}

// operationFixture builds a schema-valid request for any operation from the ids of one account.
type operationFixture struct {
	owner apitest.Client
	// idByName is keyed by the name of a path parameter or a body property.
	idByName map[string]string
}

func newOperationFixture(t *testing.T) operationFixture {
	t.Helper()
	return createOperationFixture(t, apitest.NewSignedInClient(t))
}

func createOperationFixture(t *testing.T, owner apitest.Client) operationFixture {
	t.Helper()
	child := owner.CreateProfile(t)
	return operationFixture{owner: owner, idByName: map[string]string{
		"profileId": child.ID.String(),
		"itemId":    owner.CreateItem(t, child.ID, book.ItemKindWord, "kite").ID.String(),
		"storyId":   owner.CreateReadyStory(t, apitest.NewStoryInput(child.ID)).ID.String(),
	}}
}

func (f operationFixture) sendValidRequest(t *testing.T, client apitest.Client, operation specOperation) apitest.Response {
	t.Helper()
	return client.Send(t, operation.method, f.buildPath(operation), f.buildBody(operation))
}

func (f operationFixture) buildPath(operation specOperation) string {
	path := operation.path
	for name, id := range f.idByName {
		path = strings.ReplaceAll(path, "{"+name+"}", id)
	}
	return path
}

// buildBody sets each required property, and each optional one that holds an id.
func (f operationFixture) buildBody(operation specOperation) any {
	if !operation.hasBody() {
		return nil
	}
	schema := operation.getBodySchema()
	body := map[string]any{}
	for _, name := range schema.Required {
		body[name] = f.buildValue(name, schema.Properties[name].Value)
	}
	for name, id := range f.idByName {
		if schema.Properties[name] != nil {
			body[name] = id
		}
	}
	return body
}

func (f operationFixture) buildValue(name string, schema *openapi3.Schema) any {
	switch {
	case schema.Example != nil:
		return schema.Example
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Format == "uuid":
		return f.idByName[name]
	case schema.Type.Is(openapi3.TypeArray):
		return []any{f.buildValue(strings.TrimSuffix(name, "s"), schema.Items.Value)}
	case schema.Type.Is(openapi3.TypeBoolean):
		return true
	default:
		return "text"
	}
}
