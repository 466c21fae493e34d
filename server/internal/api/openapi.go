package api

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"reflect"
	"time"

	"github.com/danielgtaylor/huma/v2"

	"anbu/server/internal/model"
)

const securitySchemeName = "bearer"

// huma reads these settings from package variables.
func init() {
	huma.ValidateStrictCasing = true
	huma.DefaultArrayNullable = false
	huma.NewError = newSchemaProblem
}

// dateSchema gives model.Date its format without a dependency of model on huma.
type dateSchema string

func (dateSchema) Schema(huma.Registry) *huma.Schema {
	return &huma.Schema{Type: huma.TypeString, Format: "date"}
}

func buildHumaConfig() huma.Config {
	config := huma.DefaultConfig("Anbu", "1.0.0")
	config.CreateHooks = nil
	config.OpenAPIPath, config.DocsPath, config.SchemasPath = "", "", ""
	config.Components.SecuritySchemes = map[string]*huma.SecurityScheme{
		securitySchemeName: {Type: "http", Scheme: "bearer", BearerFormat: "JWT"},
	}
	config.Security = []map[string][]string{{securitySchemeName: {}}}
	config.Components.Schemas.RegisterTypeAlias(reflect.TypeFor[model.Instant](), reflect.TypeFor[time.Time]())
	config.Components.Schemas.RegisterTypeAlias(reflect.TypeFor[model.Date](), reflect.TypeFor[dateSchema]())

	format := huma.Format{Marshal: encodeJSON, Unmarshal: decodeNormalizedJSON}
	config.Formats = map[string]huma.Format{"application/json": format, "json": format}
	return config
}

func encodeJSON(writer io.Writer, value any) error { return json.NewEncoder(writer).Encode(value) }

// decodeNormalizedJSON trims every string and converts it to NFC. huma decodes with it both for
// validation and for the handler, so length limits apply to the text that is stored.
func decodeNormalizedJSON(data []byte, destination any) error {
	if !json.Valid(data) {
		return errMalformedJSON
	}
	decoder := json.NewDecoder(bytes.NewReader(data))
	decoder.UseNumber()
	var document any
	if err := decoder.Decode(&document); err != nil {
		return err
	}
	normalized, err := json.Marshal(normalizeStrings(document))
	if err != nil {
		return err
	}
	return json.Unmarshal(normalized, destination)
}

func normalizeStrings(value any) any {
	switch typed := value.(type) {
	case string:
		return model.NormalizeText(typed)
	case []any:
		for index, element := range typed {
			typed[index] = normalizeStrings(element)
		}
	case map[string]any:
		for key, element := range typed {
			typed[key] = normalizeStrings(element)
		}
	}
	return value
}

var errMalformedJSON = errors.New("request body is not valid JSON")
