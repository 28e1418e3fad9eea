//go:build faults

package faulttest

import (
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	loopbackHost = "127.0.0.1"
	waitTimeout  = time.Minute
	pollInterval = 200 * time.Millisecond
	logTailBytes = 1500
)

// allocatedPorts prevents a port from being returned twice before its process has bound it.
var allocatedPorts sync.Map

// process is a child process that can be started again with the same arguments and directory.
type process struct {
	program   string
	arguments []string
	// variables is the whole environment except PATH, so no setting of this machine applies.
	variables  []string
	directory  string
	credential *syscall.Credential
	// crashSignal ends the program and its children without a clean shutdown.
	crashSignal syscall.Signal

	logFile *os.File
	command *exec.Cmd
}

// launchProcess starts p and ends it with the test. A failed test prints the end of its output.
func launchProcess(t *testing.T, p *process) *process {
	t.Helper()
	logFile, err := os.Create(filepath.Join(t.TempDir(), "output.log"))
	require.NoError(t, err)
	p.logFile = logFile
	p.start(t)
	t.Cleanup(func() {
		p.crash()
		assert.NoError(t, logFile.Close())
		if output, err := os.ReadFile(logFile.Name()); err == nil && t.Failed() {
			t.Logf("output of %s:\n%s", p.command, output[max(0, len(output)-logTailBytes):])
		}
	})
	return p
}

func (p *process) buildCommand() *exec.Cmd {
	command := exec.Command(p.program, p.arguments...)
	command.Env = append([]string{"PATH=" + os.Getenv("PATH")}, p.variables...)
	command.Dir = p.directory
	command.SysProcAttr = &syscall.SysProcAttr{Credential: p.credential}
	return command
}

func (p *process) start(t *testing.T) {
	t.Helper()
	command := p.buildCommand()
	command.Stdout, command.Stderr = p.logFile, p.logFile
	require.NoError(t, command.Start())
	p.command = command
}

// stop sends signal and waits. It returns nil when the process exits with status 0.
func (p *process) stop(signal syscall.Signal) error {
	if err := p.command.Process.Signal(signal); err != nil {
		return err
	}
	return p.command.Wait()
}

func (p *process) crash() {
	_ = p.stop(p.crashSignal) // The error is the signal, or that the process has already ended.
}

func findFreePort(t *testing.T) string {
	t.Helper()
	for {
		listener, err := net.Listen("tcp", loopbackHost+":0")
		require.NoError(t, err)
		port := listener.Addr().(*net.TCPAddr).Port
		require.NoError(t, listener.Close())
		if _, isAllocated := allocatedPorts.LoadOrStore(port, true); !isAllocated {
			return strconv.Itoa(port)
		}
	}
}

// waitForSuccess repeats attempt until it returns nil, and fails with its last error after waitTimeout.
func waitForSuccess(t *testing.T, attempt func() error) {
	t.Helper()
	require.EventuallyWithT(t, func(t *assert.CollectT) { assert.NoError(t, attempt()) }, waitTimeout, pollInterval)
}
