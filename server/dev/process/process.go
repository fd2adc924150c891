// Package process builds and runs server binaries for the fault tests and the benchmarks.
package process

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path"
	"path/filepath"
	"regexp"
	"syscall"
	"time"

	"lullaleaf/server/dev/devenv"
)

// The import paths of the two entry points.
const (
	ProductionPackage = "lullaleaf/server/cmd/server"
	DevPackage        = "lullaleaf/server/dev"
)

const (
	startTimeout      = time.Minute
	startPollInterval = 20 * time.Millisecond
)

// startPattern matches the start-up record of both the JSON and the text log format.
var startPattern = regexp.MustCompile(`server started.*address"?[:=]"?([0-9.:]*).*\n`)

// Server is a running server process.
type Server struct {
	// URL is the address of the API. It has no host for a worker.
	URL string
	// Log holds the standard output and standard error.
	Log *devenv.LogBuffer

	command *exec.Cmd
	exited  chan struct{}
	exitErr error
}

// BuildBinary compiles the main package importPath into outputDirectory, and returns the binary's path.
func BuildBinary(ctx context.Context, importPath, outputDirectory string) (string, error) {
	binaryPath := filepath.Join(outputDirectory, path.Base(importPath))
	output, err := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, importPath).CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("build %s: %w: %s", importPath, err, output)
	}
	return binaryPath, nil
}

// NewCommand returns the command of arguments with no variables but environment. It runs outside the
// repository, so it reads no .env file and no source file.
func NewCommand(environment map[string]string, arguments ...string) *exec.Cmd {
	command := exec.Command(arguments[0], arguments[1:]...)
	command.Dir = os.TempDir()
	command.Env = []string{}
	for name, value := range environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// StartServer runs command and returns once the server has started.
func StartServer(command *exec.Cmd) (*Server, error) {
	server := &Server{Log: &devenv.LogBuffer{}, command: command, exited: make(chan struct{})}
	command.Stdout, command.Stderr = server.Log, server.Log
	if err := command.Start(); err != nil {
		return nil, err
	}
	go func() {
		server.exitErr = command.Wait()
		close(server.exited)
	}()

	timeout := time.After(startTimeout)
	for {
		if match := startPattern.FindStringSubmatch(server.Log.String()); match != nil {
			server.URL = "http://" + match[1]
			return server, nil
		}
		select {
		case <-server.exited:
			return nil, fmt.Errorf("server exited at start-up: %s", server.Log)
		case <-timeout:
			server.Kill()
			return nil, fmt.Errorf("server did not start within %s: %s", startTimeout, server.Log)
		case <-time.After(startPollInterval):
		}
	}
}

// Kill sends SIGKILL, unless the process has exited, and waits for the exit.
func (s *Server) Kill() {
	_ = s.command.Process.Kill()
	<-s.exited
}

// Terminate sends SIGTERM and waits. It returns an error unless the exit status is 0.
func (s *Server) Terminate() error {
	err := s.command.Process.Signal(syscall.SIGTERM)
	<-s.exited
	return errors.Join(err, s.exitErr)
}

// GetExitState returns the resource usage of a process that has exited.
func (s *Server) GetExitState() *os.ProcessState {
	return s.command.ProcessState
}
