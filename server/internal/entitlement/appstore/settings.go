package appstore

import (
	"crypto/ecdsa"
	"crypto/x509"
	"errors"
	"fmt"
	"net/url"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"

	"toposcope/server/internal/config"
	"toposcope/server/internal/entitlement/storeapi"
)

const apiTokenLifetime = 5 * time.Minute

// NewVerifier returns an error that names a missing or invalid setting.
func NewVerifier(settings config.AppStore) (*Verifier, error) {
	err := storeapi.RequireSettings(map[string]string{
		"APP_STORE_API_URL":               settings.APIURL,
		"APP_STORE_BUNDLE_ID":             settings.BundleID,
		"APP_STORE_ISSUER_ID":             settings.IssuerID,
		"APP_STORE_KEY_ID":                settings.KeyID,
		"APP_STORE_PRIVATE_KEY_FILE":      settings.PrivateKey,
		"APP_STORE_ROOT_CERTIFICATE_FILE": settings.RootCertificate,
	})
	if err != nil {
		return nil, err
	}
	roots := x509.NewCertPool()
	if !roots.AppendCertsFromPEM([]byte(settings.RootCertificate)) {
		return nil, errors.New("APP_STORE_ROOT_CERTIFICATE_FILE holds no PEM certificate")
	}
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(settings.PrivateKey))
	if err != nil {
		return nil, fmt.Errorf("read APP_STORE_PRIVATE_KEY_FILE: %w", err)
	}
	baseURLs, err := parseBaseURLs(settings)
	if err != nil {
		return nil, err
	}
	client := storeapi.NewClient(apiTokenSource{settings: settings, privateKey: privateKey})
	return &Verifier{bundleID: settings.BundleID, roots: roots, baseURLs: baseURLs, client: client}, nil
}

func parseBaseURLs(settings config.AppStore) (map[string]*url.URL, error) {
	productionURL, err := storeapi.ParseBaseURL("APP_STORE_API_URL", settings.APIURL)
	if err != nil {
		return nil, err
	}
	baseURLs := map[string]*url.URL{productionEnvironment: productionURL}
	if settings.SandboxAPIURL != "" {
		baseURLs[sandboxEnvironment], err = storeapi.ParseBaseURL("APP_STORE_SANDBOX_API_URL", settings.SandboxAPIURL)
	}
	return baseURLs, err
}

// apiTokenSource signs the bearer tokens of the App Store Server API.
type apiTokenSource struct {
	settings   config.AppStore
	privateKey *ecdsa.PrivateKey
}

func (s apiTokenSource) Token() (*oauth2.Token, error) {
	now := time.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": s.settings.IssuerID,
		"iat": now.Unix(),
		"exp": now.Add(apiTokenLifetime).Unix(),
		"aud": "appstoreconnect-v1",
		"bid": s.settings.BundleID,
	})
	token.Header["kid"] = s.settings.KeyID
	signed, err := token.SignedString(s.privateKey)
	if err != nil {
		return nil, fmt.Errorf("sign App Store API token: %w", err)
	}
	return &oauth2.Token{AccessToken: signed}, nil
}
