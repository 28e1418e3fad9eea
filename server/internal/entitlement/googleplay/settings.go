package googleplay

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/jwt"

	"toposcope/server/internal/config"
	"toposcope/server/internal/entitlement/storeapi"
)

const publisherScope = "https://www.googleapis.com/auth/androidpublisher"

type serviceAccountKey struct {
	ClientEmail  string `json:"client_email"`
	PrivateKey   string `json:"private_key"`
	PrivateKeyID string `json:"private_key_id"`
	TokenURI     string `json:"token_uri"`
}

// NewVerifier returns an error that names a missing or invalid setting.
func NewVerifier(settings config.GooglePlay) (*Verifier, error) {
	err := storeapi.RequireSettings(map[string]string{
		"GOOGLE_PLAY_API_URL":              settings.APIURL,
		"GOOGLE_PLAY_PACKAGE_NAME":         settings.PackageName,
		"GOOGLE_PLAY_SERVICE_ACCOUNT_FILE": settings.ServiceAccount,
	})
	if err != nil {
		return nil, err
	}
	baseURL, err := storeapi.ParseBaseURL("GOOGLE_PLAY_API_URL", settings.APIURL)
	if err != nil {
		return nil, err
	}
	tokens, err := newTokenSource(settings.ServiceAccount)
	if err != nil {
		return nil, err
	}
	purchasesURL := baseURL.JoinPath("androidpublisher/v3/applications", settings.PackageName, "purchases")
	return &Verifier{purchasesURL: purchasesURL, client: storeapi.NewClient(tokens)}, nil
}

func newTokenSource(keyJSON string) (oauth2.TokenSource, error) {
	var key serviceAccountKey
	err := json.Unmarshal([]byte(keyJSON), &key)
	if err != nil || key.ClientEmail == "" || key.PrivateKey == "" || key.TokenURI == "" {
		return nil, errors.New("GOOGLE_PLAY_SERVICE_ACCOUNT_FILE must be JSON with client_email, private_key and token_uri")
	}
	credentials := jwt.Config{
		Email:        key.ClientEmail,
		PrivateKey:   []byte(key.PrivateKey),
		PrivateKeyID: key.PrivateKeyID,
		TokenURL:     key.TokenURI,
		Scopes:       []string{publisherScope},
	}
	ctx := context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: storeapi.RequestTimeout})
	return credentials.TokenSource(ctx), nil
}
