//go:build faults

package faulttest

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"slices"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm/logger"

	"toposcope/server/internal/account"
	"toposcope/server/internal/app"
	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/auth"
	"toposcope/server/internal/config"
	"toposcope/server/internal/openapi"
)

const (
	serverProgram     = "../dist/toposcope"
	processCount      = 2
	workerConcurrency = 2
)

func TestMain(m *testing.M) {
	if output, err := exec.Command("go", "build", "-o", serverProgram, "../cmd/toposcope").CombinedOutput(); err != nil {
		fmt.Fprintf(os.Stderr, "build %s: %v\n%s", serverProgram, err, output)
		os.Exit(1)
	}
	m.Run()
}

// node is an API or worker process of the production binary.
type node struct {
	*process
	// api has no listener in a worker.
	api        client
	monitoring client
}

// cluster is two API processes and two workers around services of their own.
type cluster struct {
	// services has the names that /ready uses as keys.
	services map[string]*process
	apiNodes []node
	workers  []node
	// storage holds the test's own connections.
	storage app.Storage
}

func startCluster(t *testing.T) *cluster {
	t.Helper()
	s3Server, s3Settings := startSeaweedFS(t)
	redisServer, redisURL := startRedis(t)
	databaseServer, databaseURL := startPostgreSQL(t)
	variables := append(formatS3Variables("S3_", s3Settings),
		"DATABASE_URL="+databaseURL, "REDIS_URL="+redisURL, "JWT_SECRET="+apptest.JWTSecret,
		// No operation of the load sends mail.
		"SMTP_HOST="+loopbackHost, "SMTP_PORT="+findFreePort(t), "SMTP_FROM=codes@example.org",
		"LOG_LEVEL=WARN", fmt.Sprint("WORKER_CONCURRENCY=", workerConcurrency))
	c := &cluster{
		services: map[string]*process{"PostgreSQL": databaseServer, "Redis": redisServer, "S3": s3Server},
		storage:  openStorage(t, variables),
	}

	migration := process{program: serverProgram, arguments: []string{"migrate"}, variables: variables}
	output, err := migration.buildCommand().CombinedOutput()
	require.NoError(t, err, string(output))
	for range processCount {
		c.apiNodes = append(c.apiNodes, startNode(t, "serve", variables))
		c.workers = append(c.workers, startNode(t, "worker", variables))
	}
	c.waitUntilReady(t)
	return c
}

func openStorage(t *testing.T, variables []string) (storage app.Storage) {
	t.Helper()
	settings, err := config.Parse[config.Storage](variables)
	require.NoError(t, err)
	waitForSuccess(t, func() (err error) {
		storage, err = app.OpenStorage(t.Context(), settings)
		return err
	})
	t.Cleanup(func() { storage.Close() })
	storage.DB.Logger = logger.Discard
	return storage
}

func startNode(t *testing.T, subcommand string, variables []string) node {
	t.Helper()
	apiPort, monitoringAddress := findFreePort(t), loopbackHost+":"+findFreePort(t)
	return node{
		process: launchProcess(t, &process{
			program:     serverProgram,
			arguments:   []string{subcommand},
			variables:   append([]string{"HOST=" + loopbackHost, "PORT=" + apiPort, "MONITORING_ADDRESS=" + monitoringAddress}, variables...),
			crashSignal: syscall.SIGKILL,
		}),
		api:        client{address: loopbackHost + ":" + apiPort},
		monitoring: client{address: monitoringAddress},
	}
}

func (c *cluster) listNodes() []node {
	return slices.Concat(c.apiNodes, c.workers)
}

func (c *cluster) waitUntilReady(t *testing.T) {
	t.Helper()
	for _, node := range c.listNodes() {
		waitForSuccess(t, func() error {
			_, err := node.monitoring.sendRequest(t.Context(), http.MethodGet, "/ready", nil)
			return err
		})
	}
}

func (c *cluster) signInNewUser(ctx context.Context) (openapi.SignInResult, error) {
	sessions, err := auth.NewSessions(c.storage.DB, apptest.JWTSecret)
	if err != nil {
		return openapi.SignInResult{}, err
	}
	user, _, err := account.FindOrCreateUser(ctx, c.storage.DB, strings.ToLower(rand.Text())+"@example.org")
	if err != nil {
		return openapi.SignInResult{}, err
	}
	return sessions.StartSession(ctx, user)
}
