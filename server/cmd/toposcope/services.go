package main

import (
	"errors"

	"toposcope/server/internal/app"
	"toposcope/server/internal/config"
	"toposcope/server/internal/entitlement"
	"toposcope/server/internal/entitlement/appstore"
	"toposcope/server/internal/entitlement/googleplay"
	"toposcope/server/internal/mailer"
	"toposcope/server/internal/openapi"
)

// newExternalServices returns the dependencies other than storage. A store with no setting gets no verifier.
func newExternalServices(settings config.Production) (app.Dependencies, error) {
	smtpMailer, mailerError := mailer.New(settings.SMTP)
	verifiers := entitlement.Verifiers{}
	var appleError, googleError error
	if settings.AppStore != (config.AppStore{}) {
		verifiers[openapi.ReceiptStoreApple], appleError = appstore.NewVerifier(settings.AppStore)
	}
	if settings.GooglePlay != (config.GooglePlay{}) {
		verifiers[openapi.ReceiptStoreGoogle], googleError = googleplay.NewVerifier(settings.GooglePlay)
	}
	return app.Dependencies{Mailer: smtpMailer, ReceiptVerifiers: verifiers}, errors.Join(mailerError, appleError, googleError)
}
