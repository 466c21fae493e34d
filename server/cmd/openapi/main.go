// Command openapi prints the OpenAPI document that the handlers define.
package main

import (
	"encoding/json"
	"log"
	"net/http"
	"os"

	"anbu/server/internal/api"
)

func main() {
	encoder := json.NewEncoder(os.Stdout)
	encoder.SetIndent("", "  ")
	if err := encoder.Encode(api.New(api.Options{Sockets: http.NotFoundHandler()}).OpenAPI); err != nil {
		log.Fatal(err)
	}
}
