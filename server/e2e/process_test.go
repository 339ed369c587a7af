// Package e2e tests the built server and import commands as separate processes, with the real data and models.
package e2e

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"sync"
	"syscall"
	"testing"
	"time"

	"hamzaban.app/server/internal/modeltest"
	"hamzaban.app/server/internal/postgres/postgrestest"
)

const (
	startTimeout    = 30 * time.Second
	connectionCount = 50
	translationBody = `{"source":"en","target":"fa","text":"The blue train leaves from the second platform."}`
)

var (
	binaryDirectory string
	client          = &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: connectionCount}}
)

func TestMain(m *testing.M) {
	var err error
	if binaryDirectory, err = os.MkdirTemp("", "hamzaban-e2e-"); err != nil {
		panic(err)
	}
	defer os.RemoveAll(binaryDirectory)
	output, err := exec.Command("go", "build", "-o", binaryDirectory, "../cmd/server", "../cmd/import").CombinedOutput()
	if err != nil {
		panic(fmt.Sprintf("go build: %v\n%s", err, output))
	}
	m.Run()
}

// process is a program that a test started.
type process struct {
	command *exec.Cmd
	output  bytes.Buffer
	// stop sends SIGTERM and waits for the exit. output is safe to read after it.
	stop func() error
}

func startProcess(tb testing.TB, command *exec.Cmd) *process {
	tb.Helper()
	p := &process{command: command}
	command.Stdout, command.Stderr = &p.output, &p.output
	if err := command.Start(); err != nil {
		tb.Fatal(err)
	}
	p.stop = sync.OnceValue(func() error {
		_ = command.Process.Signal(syscall.SIGTERM) // Wait reports a process that has already exited.
		return command.Wait()
	})
	tb.Cleanup(func() {
		if err := p.stop(); tb.Failed() {
			tb.Logf("%s exited with %v:\n%s", command.Path, err, p.output.String())
		}
	})
	return p
}

type server struct {
	*process
	address string
}

// launchServer does not wait for the server to listen. A later item of environment overrides an earlier one.
func launchServer(tb testing.TB, databaseURL string, environment ...string) server {
	tb.Helper()
	address := findFreeAddress(tb)
	command := exec.Command(filepath.Join(binaryDirectory, "server"))
	command.Env = append(append(os.Environ(),
		"DATABASE_URL="+databaseURL,
		"LISTEN_ADDRESS="+address,
		"MODEL_DIRECTORY="+modeltest.RequireDirectory(tb),
		"MODEL_BASE_URL=http://"+address,
		"RATE_LIMIT_PER_MINUTE=100000000",
	), environment...)
	return server{process: startProcess(tb, command), address: address}
}

func startServer(tb testing.TB, databaseURL string, environment ...string) server {
	tb.Helper()
	s := launchServer(tb, databaseURL, environment...)
	waitForStatus(tb, s.address, "/healthz", http.StatusOK)
	return s
}

// runImport runs the import command from the module's root, where its default paths hold.
func runImport(tb testing.TB, databaseURL string) string {
	tb.Helper()
	command := exec.Command(filepath.Join(binaryDirectory, "import"))
	command.Dir = ".."
	command.Env = append(os.Environ(), "DATABASE_URL="+databaseURL)
	output, err := command.CombinedOutput()
	if err != nil {
		tb.Fatalf("import: %v\n%s", err, output)
	}
	return string(output)
}

func createImportedDatabase(tb testing.TB) string {
	tb.Helper()
	databaseURL := postgrestest.ReserveDatabaseURL(tb)
	runImport(tb, databaseURL)
	return databaseURL
}

func listenOnLoopback(tb testing.TB) net.Listener {
	tb.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		tb.Fatal(err)
	}
	tb.Cleanup(func() { listener.Close() })
	return listener
}

func findFreeAddress(tb testing.TB) string {
	tb.Helper()
	listener := listenOnLoopback(tb)
	defer listener.Close()
	return listener.Addr().String()
}

type response struct {
	// status is 0 when no response arrived, and body is then the error.
	status int
	body   []byte
}

// sendRequest sends a POST if body is not empty, and otherwise a GET.
func sendRequest(address, path, body string) response {
	var result *http.Response
	var err error
	if body == "" {
		result, err = client.Get("http://" + address + path)
	} else {
		result, err = client.Post("http://"+address+path, "application/json", strings.NewReader(body))
	}
	if err != nil {
		return response{body: []byte(err.Error())}
	}
	defer result.Body.Close()
	content, err := io.ReadAll(result.Body)
	if err != nil {
		return response{body: []byte(err.Error())}
	}
	return response{status: result.StatusCode, body: content}
}

func decodeResponse[T any](tb testing.TB, actual response, expectedStatus int) T {
	tb.Helper()
	var value T
	if err := json.Unmarshal(actual.body, &value); err != nil || actual.status != expectedStatus {
		tb.Fatalf("expected status %d with JSON, actual %d %s", expectedStatus, actual.status, actual.body)
	}
	return value
}

func waitUntil(tb testing.TB, description string, isDone func() bool) {
	tb.Helper()
	for deadline := time.Now().Add(startTimeout); !isDone(); time.Sleep(20 * time.Millisecond) {
		if time.Now().After(deadline) {
			tb.Fatalf("timed out waiting until %s", description)
		}
	}
}

func waitForStatus(tb testing.TB, address, path string, expectedStatus int) {
	tb.Helper()
	waitUntil(tb, fmt.Sprintf("%s answers %d", path, expectedStatus), func() bool {
		return sendRequest(address, path, "").status == expectedStatus
	})
}
