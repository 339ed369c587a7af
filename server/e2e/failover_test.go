package e2e

import (
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
)

const (
	failoverClientCount = 16
	// phaseRequestCount is the number of requests before, and again after, one instance stops.
	phaseRequestCount = 500
)

// startNginx runs deploy/nginx.conf, with only its addresses changed, and returns the address on which it listens.
func startNginx(t *testing.T, programPath string, first, second server) string {
	t.Helper()
	site, err := os.ReadFile("../deploy/nginx.conf")
	if err != nil {
		t.Fatal(err)
	}
	address := findFreeAddress(t)
	replacer := strings.NewReplacer("127.0.0.1:8080", address, "127.0.0.1:8081", first.address, "127.0.0.1:8082", second.address)
	configuration := fmt.Sprintf(`
		daemon off; master_process off; pid nginx.pid; events {}
		http {
			access_log off;
			client_body_temp_path tmp; proxy_temp_path tmp; fastcgi_temp_path tmp; uwsgi_temp_path tmp; scgi_temp_path tmp;
			%s
		}`, replacer.Replace(string(site)))
	directory := t.TempDir()
	if err := os.WriteFile(filepath.Join(directory, "nginx.conf"), []byte(configuration), 0o600); err != nil {
		t.Fatal(err)
	}
	startProcess(t, exec.Command(programPath, "-p", directory, "-c", "nginx.conf", "-e", "stderr"))
	waitForStatus(t, address, "/healthz", http.StatusOK)
	return address
}

func requireNginx(t *testing.T) string {
	t.Helper()
	// Debian leaves /usr/sbin out of the PATH of users other than root.
	for _, name := range []string{"nginx", "/usr/sbin/nginx"} {
		if programPath, err := exec.LookPath(name); err == nil {
			return programPath
		}
	}
	if os.Getenv("CI") == "true" {
		t.Fatal("nginx is not installed")
	}
	t.Skip("nginx is not installed")
	return ""
}

func TestLosesNoRequestBehindNginxWhenOneInstanceStops(t *testing.T) {
	nginxPath := requireNginx(t)
	databaseURL := createImportedDatabase(t)
	for _, signal := range []os.Signal{os.Interrupt, os.Kill} {
		t.Run(signal.String(), func(t *testing.T) {
			first, second := startServer(t, databaseURL, "LOG_LEVEL=debug"), startServer(t, databaseURL)
			address := startNginx(t, nginxPath, first, second)

			var requestCount atomic.Int64
			var clients sync.WaitGroup
			for range failoverClientCount {
				clients.Go(func() {
					for number := requestCount.Add(1); number <= 2*phaseRequestCount; number = requestCount.Add(1) {
						if number == phaseRequestCount {
							if err := first.command.Process.Signal(signal); err != nil {
								t.Error(err)
							}
						}
						path, body := "/dictionary?lang=en&word=book", ""
						if number%2 == 0 {
							path, body = "/translate", translationBody
						}
						if actual := sendRequest(address, path, body); actual.status != http.StatusOK {
							t.Errorf("request %d: expected status 200, actual %d %s", number, actual.status, actual.body)
						}
					}
				})
			}
			clients.Wait()

			_ = first.stop() // The exit status of a killed process is an error.
			if !strings.Contains(first.output.String(), "route=/translate") {
				t.Error("expected the stopped instance to have served requests")
			}
		})
	}
}
