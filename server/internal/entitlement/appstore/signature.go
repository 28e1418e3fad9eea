package appstore

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// chainLength counts the leaf, the intermediate and the root.
const chainLength = 3

// Apple's root also certifies developers' keys. These extensions mark the App Store's own chain.
var (
	leafExtensionID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateExtensionID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// signedPayload is embedded in each payload that Apple signs.
type signedPayload struct {
	jwt.RegisteredClaims
	SignedAtMs int64 `json:"signedDate"`
}

func (p signedPayload) getSigningTime() time.Time {
	return time.UnixMilli(p.SignedAtMs)
}

type signedClaims interface {
	jwt.Claims
	getSigningTime() time.Time
}

// decodeSignedPayload fills payload from a JWS whose chain leads to one of roots.
func decodeSignedPayload(jws string, roots *x509.CertPool, payload signedClaims) error {
	_, err := jwt.ParseWithClaims(jws, payload, func(token *jwt.Token) (any, error) {
		chain, err := parseChain(token.Header["x5c"])
		if err != nil {
			return nil, err
		}
		// The root that the sender supplies is ignored.
		leaf, intermediate := chain[0], chain[1]
		return leaf.PublicKey, verifyChain(leaf, intermediate, roots, payload.getSigningTime())
	}, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()}))
	return err
}

func parseChain(header any) ([]*x509.Certificate, error) {
	entries, _ := header.([]any)
	if len(entries) != chainLength {
		return nil, fmt.Errorf("x5c has %d certificates, expected %d", len(entries), chainLength)
	}
	chain := make([]*x509.Certificate, chainLength)
	for index, entry := range entries {
		text, _ := entry.(string)
		der, err := base64.StdEncoding.DecodeString(text)
		if err != nil {
			return nil, fmt.Errorf("decode x5c[%d]: %w", index, err)
		}
		if chain[index], err = x509.ParseCertificate(der); err != nil {
			return nil, fmt.Errorf("parse x5c[%d]: %w", index, err)
		}
	}
	return chain, nil
}

func verifyChain(leaf, intermediate *x509.Certificate, roots *x509.CertPool, signedAt time.Time) error {
	if !hasExtension(leaf, leafExtensionID) || !hasExtension(intermediate, intermediateExtensionID) {
		return errors.New("the certificates are not those of the App Store")
	}
	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	_, err := leaf.Verify(x509.VerifyOptions{
		Roots:         roots,
		Intermediates: intermediates,
		CurrentTime:   signedAt,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	return err
}

func hasExtension(certificate *x509.Certificate, id asn1.ObjectIdentifier) bool {
	return slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool { return extension.Id.Equal(id) })
}
