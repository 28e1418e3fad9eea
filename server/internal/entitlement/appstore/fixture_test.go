package appstore

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"encoding/json"
	"encoding/pem"
	"maps"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/config"
)

// The certificates are valid during 2020 only, so a test passes only if dates are checked at signing time.
var signingTime = time.Date(2020, time.June, 1, 0, 0, 0, 0, time.UTC)

// signer is a key with its certificate chain, leaf first.
type signer struct {
	key   *ecdsa.PrivateKey
	chain []*x509.Certificate
}

func generateKey(t *testing.T) *ecdsa.PrivateKey {
	t.Helper()
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	return key
}

// issueCertificate returns a child of s. The zero signer returns a root.
func (s signer) issueCertificate(t *testing.T, extensionIDs ...asn1.ObjectIdentifier) signer {
	t.Helper()
	key := generateKey(t)
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: rand.Text()},
		NotBefore:             signingTime.AddDate(0, -5, 0),
		NotAfter:              signingTime.AddDate(0, 7, 0),
		IsCA:                  len(s.chain) < chainLength-1,
		BasicConstraintsValid: true,
	}
	for _, id := range extensionIDs {
		template.ExtraExtensions = append(template.ExtraExtensions, pkix.Extension{Id: id, Value: asn1.NullBytes})
	}
	parent, parentKey := template, key
	if s.key != nil {
		parent, parentKey = s.chain[0], s.key
	}
	der, err := x509.CreateCertificate(rand.Reader, template, parent, key.Public(), parentKey)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return signer{key: key, chain: append([]*x509.Certificate{certificate}, s.chain...)}
}

func (s signer) issueAppStoreChain(t *testing.T) signer {
	t.Helper()
	return s.issueCertificate(t, intermediateExtensionID).issueCertificate(t, leafExtensionID)
}

// signTransaction signs a yearly subscription that expires on 2021-06-01, with changes applied.
func (s signer) signTransaction(t *testing.T, changes jwt.MapClaims) string {
	t.Helper()
	claims := jwt.MapClaims{
		"originalTransactionId": "1000",
		"bundleId":              "app.toposcope",
		"productId":             "toposcope.yearly",
		"environment":           "Production",
		"expiresDate":           signingTime.AddDate(1, 0, 0).UnixMilli(),
		"signedDate":            signingTime.UnixMilli(),
	}
	maps.Copy(claims, changes)
	var encodedChain []string
	for _, certificate := range s.chain {
		encodedChain = append(encodedChain, base64.StdEncoding.EncodeToString(certificate.Raw))
	}
	token := jwt.NewWithClaims(jwt.SigningMethodES256, claims)
	token.Header["x5c"] = encodedChain
	jws, err := token.SignedString(s.key)
	require.NoError(t, err)
	return jws
}

// fakeAppStore is a certificate chain and a loopback Server API, with a verifier that trusts both.
type fakeAppStore struct {
	signer
	root     signer
	verifier *Verifier
	// responses holds JSON bodies by path.
	responses map[string]any
}

func newFakeAppStore(t *testing.T) fakeAppStore {
	t.Helper()
	root, apiKey, responses := signer{}.issueCertificate(t), generateKey(t), map[string]any{}
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		bearerToken := strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer ")
		_, err := jwt.Parse(bearerToken, func(*jwt.Token) (any, error) { return apiKey.Public(), nil },
			jwt.WithAudience("appstoreconnect-v1"), jwt.WithIssuer("issuer"))
		assert.NoError(t, err)
		if responses[request.URL.Path] == nil {
			writer.WriteHeader(http.StatusNotFound)
		}
		assert.NoError(t, json.NewEncoder(writer).Encode(responses[request.URL.Path]))
	}))
	t.Cleanup(server.Close)

	apiKeyDER, err := x509.MarshalPKCS8PrivateKey(apiKey)
	require.NoError(t, err)
	verifier, err := NewVerifier(config.AppStore{
		BundleID:        "app.toposcope",
		RootCertificate: string(pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: root.chain[0].Raw})),
		PrivateKey:      string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: apiKeyDER})),
		KeyID:           "key",
		IssuerID:        "issuer",
		APIURL:          server.URL,
		SandboxAPIURL:   server.URL + "/sandbox",
	})
	require.NoError(t, err)
	return fakeAppStore{signer: root.issueAppStoreChain(t), root: root, verifier: verifier, responses: responses}
}

func buildStatusResponse(status int, signedTransaction, signedRenewal string) any {
	return map[string]any{"data": []any{map[string]any{"lastTransactions": []any{map[string]any{
		"originalTransactionId": "1000",
		"status":                status,
		"signedTransactionInfo": signedTransaction,
		"signedRenewalInfo":     signedRenewal,
	}}}}}
}
