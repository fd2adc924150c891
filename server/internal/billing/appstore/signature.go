package appstore

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// Apple's root also certifies developers. These extensions mark the App Store's own certificates.
var (
	leafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// chainLength counts the leaf, the intermediate and the root.
const chainLength = 3

// signedPayload holds the fields of every signed value. All dates are Unix milliseconds.
type signedPayload struct {
	jwt.RegisteredClaims
	SignedDate int64 `json:"signedDate"`
}

func (p signedPayload) getSigningTime() time.Time {
	return time.UnixMilli(p.SignedDate)
}

type signedClaims interface {
	jwt.Claims
	getSigningTime() time.Time
}

// parseJWS verifies that the App Store signed jws, and decodes its payload into claims.
func parseJWS(jws string, roots *x509.CertPool, claims signedClaims) error {
	_, err := jwt.ParseWithClaims(jws, claims, func(token *jwt.Token) (any, error) {
		chain, err := parseChain(token.Header["x5c"])
		if err != nil {
			return nil, err
		}
		// The token's own root, chain[2], is never trusted.
		leaf, intermediate := chain[0], chain[1]
		return leaf.PublicKey, verifyChain(leaf, intermediate, roots, claims.getSigningTime())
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
		encoded, _ := entry.(string)
		der, err := base64.StdEncoding.DecodeString(encoded)
		if err != nil {
			return nil, fmt.Errorf("decode x5c[%d]: %w", index, err)
		}
		if chain[index], err = x509.ParseCertificate(der); err != nil {
			return nil, fmt.Errorf("parse x5c[%d]: %w", index, err)
		}
	}
	return chain, nil
}

func verifyChain(leaf, intermediate *x509.Certificate, roots *x509.CertPool, signingTime time.Time) error {
	if !hasExtension(leaf, leafOID) {
		return fmt.Errorf("leaf certificate lacks extension %s", leafOID)
	}
	if !hasExtension(intermediate, intermediateOID) {
		return fmt.Errorf("intermediate certificate lacks extension %s", intermediateOID)
	}
	if err := leaf.CheckSignatureFrom(intermediate); err != nil {
		return fmt.Errorf("leaf certificate is not issued by the intermediate: %w", err)
	}
	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	_, err := leaf.Verify(x509.VerifyOptions{
		Roots:         roots,
		Intermediates: intermediates,
		CurrentTime:   signingTime,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	return err
}

func hasExtension(certificate *x509.Certificate, oid asn1.ObjectIdentifier) bool {
	return slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool {
		return extension.Id.Equal(oid)
	})
}
