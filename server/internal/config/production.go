package config

import "log/slog"

// Production adds monitoring, and the services for which the development server has stand-ins.
type Production struct {
	Config
	SMTP       SMTP       `envPrefix:"SMTP_"`
	AppStore   AppStore   `envPrefix:"APP_STORE_"`
	GooglePlay GooglePlay `envPrefix:"GOOGLE_PLAY_"`
	// MonitoringAddress is the host and port of /metrics and /ready. Empty disables the listener.
	MonitoringAddress string `env:"MONITORING_ADDRESS"`
	// LogLevel WARN omits the line per request.
	LogLevel slog.Level `env:"LOG_LEVEL" envDefault:"INFO"`
}

// SMTP addresses the server that delivers sign-in codes.
type SMTP struct {
	Host string `env:"HOST,notEmpty"`
	Port uint16 `env:"PORT" envDefault:"587"`
	// Encryption is starttls, tls or none.
	Encryption string `env:"ENCRYPTION" envDefault:"starttls"`
	Username   string `env:"USERNAME"`
	Password   string `env:"PASSWORD"`
	From       string `env:"FROM,notEmpty"`
}

// AppStore configures the verification of Apple's transactions. The zero value disables it.
type AppStore struct {
	BundleID string `env:"BUNDLE_ID"`
	// RootCertificate and PrivateKey hold the PEM content of the files that the variables name.
	RootCertificate string `env:"ROOT_CERTIFICATE_FILE,file"`
	PrivateKey      string `env:"PRIVATE_KEY_FILE,file"`
	KeyID           string `env:"KEY_ID"`
	IssuerID        string `env:"ISSUER_ID"`
	APIURL          string `env:"API_URL"`
	// SandboxAPIURL is optional. Without it, sandbox transactions are refused.
	SandboxAPIURL string `env:"SANDBOX_API_URL"`
}

// GooglePlay configures the verification of Google's purchases. The zero value disables it.
type GooglePlay struct {
	PackageName string `env:"PACKAGE_NAME"`
	// ServiceAccount holds the JSON content of the key file that the variable names.
	ServiceAccount string `env:"SERVICE_ACCOUNT_FILE,file"`
	APIURL         string `env:"API_URL"`
}
