package e2e

import (
	"crypto/x509"
	"encoding/pem"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"net/url"
	"os"
	"path/filepath"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"

	"hamzaban.app/server/internal/api"
	"hamzaban.app/server/internal/postgres/postgrestest"
)

// startDatabaseProxy returns a URL that reaches databaseURL only while isUp is true.
func startDatabaseProxy(t *testing.T, databaseURL string, isUp *atomic.Bool) string {
	t.Helper()
	config, err := pgconn.ParseConfig(databaseURL)
	if err != nil {
		t.Fatal(err)
	}
	forward := func(destination, source net.Conn) {
		defer destination.Close()
		buffer := make([]byte, 32<<10)
		for {
			count, err := source.Read(buffer)
			if err != nil || !isUp.Load() {
				return
			}
			destination.Write(buffer[:count])
		}
	}
	network, address := pgconn.NetworkAddress(config.Host, config.Port)
	listener := listenOnLoopback(t)
	go func() {
		for downstream, err := listener.Accept(); err == nil; downstream, err = listener.Accept() {
			upstream, err := net.Dial(network, address)
			if err != nil {
				downstream.Close()
				continue
			}
			go forward(upstream, downstream)
			go forward(downstream, upstream)
		}
	}()
	proxyURL := url.URL{
		Scheme: "postgres", User: url.UserPassword(config.User, config.Password), Host: listener.Addr().String(), Path: config.Database,
	}
	return proxyURL.String()
}

func TestServesThroughDatabaseOutage(t *testing.T) {
	const lookupPath = "/dictionary?lang=en&word=book"
	var isUp atomic.Bool
	s := startServer(t, startDatabaseProxy(t, createImportedDatabase(t), &isUp))

	t.Run("translates when started with the database down", func(t *testing.T) {
		actual := decodeResponse[api.TranslateResponse](t, sendRequest(s.address, "/translate", translationBody), http.StatusOK)
		if expected := "قطار"; !strings.Contains(actual.TargetText, expected) {
			t.Errorf("expected %q in %q", expected, actual.TargetText)
		}
	})
	t.Run("reports the dictionary as unavailable", func(t *testing.T) {
		actual := decodeResponse[api.ErrorResponse](t, sendRequest(s.address, lookupPath, ""), http.StatusServiceUnavailable)
		if expected := api.ErrorCodeDictionaryUnavailable; actual.Code != expected {
			t.Errorf("expected %s, actual %s", expected, actual.Code)
		}
	})
	t.Run("loads the phrase table once the database is up", func(t *testing.T) {
		isUp.Store(true)
		waitUntil(t, "an idiom has its note", func() bool {
			actual := sendRequest(s.address, "/translate", `{"source":"fa","target":"en","text":"قابلی نداره"}`)
			return len(decodeResponse[api.TranslateResponse](t, actual, http.StatusOK).Notes) > 0
		})
	})
	t.Run("recovers from the loss of open connections", func(t *testing.T) {
		isUp.Store(false)
		waitForStatus(t, s.address, lookupPath, http.StatusServiceUnavailable)
		isUp.Store(true)
		waitForStatus(t, s.address, lookupPath, http.StatusOK)
	})
}

func TestStartsWithoutModels(t *testing.T) {
	mirror := httptest.NewServer(http.NotFoundHandler())
	defer mirror.Close()
	s := startServer(t, postgrestest.ReserveDatabaseURL(t), "MODEL_DIRECTORY="+t.TempDir(), "MODEL_BASE_URL="+mirror.URL)

	actual := decodeResponse[api.ErrorResponse](t, sendRequest(s.address, "/translate", translationBody), http.StatusServiceUnavailable)

	if expected := api.ErrorCodeModelsUnavailable; actual.Code != expected {
		t.Errorf("expected %s, actual %s", expected, actual.Code)
	}
	if err := s.stop(); err != nil || !strings.Contains(s.output.String(), "MODEL_DIRECTORY") {
		t.Errorf("expected a clean exit and a log line that names MODEL_DIRECTORY, actual exit %v", err)
	}
}

func TestFinishesRequestInFlightOnShutdown(t *testing.T) {
	hasArrived, mayAnswer := make(chan struct{}), make(chan struct{})
	site := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		close(hasArrived)
		select {
		case <-mayAnswer:
			io.WriteString(w, "<html><p>The last page.</p></html>")
		case <-t.Context().Done():
		}
	}))
	t.Cleanup(site.Close)
	s := startServer(t, postgrestest.ReserveDatabaseURL(t), "FETCH_ALLOWED_CIDRS=127.0.0.1/32")
	responses := make(chan response, 1)
	go func() { responses <- sendRequest(s.address, "/fetch?url="+url.QueryEscape(site.URL), "") }()
	<-hasArrived

	if err := s.command.Process.Signal(os.Interrupt); err != nil {
		t.Fatal(err)
	}
	waitForStatus(t, s.address, "/healthz", 0)
	close(mayAnswer)

	actual := decodeResponse[api.FetchResponse](t, <-responses, http.StatusOK)
	if expected := "The last page."; actual.Text != expected {
		t.Errorf("expected %q, actual %q", expected, actual.Text)
	}
}

func TestExposesMetricsOnlyOnTheirOwnAddress(t *testing.T) {
	metricsAddress := findFreeAddress(t)
	s := startServer(t, postgrestest.ReserveDatabaseURL(t), "METRICS_ADDRESS="+metricsAddress)
	waitForStatus(t, metricsAddress, "/metrics", http.StatusOK)

	actual := string(sendRequest(metricsAddress, "/metrics", "").body)

	if expected := `hamzaban_http_request_duration_seconds_count{route="/healthz",status="200"}`; !strings.Contains(actual, expected) {
		t.Errorf("expected %s in %s", expected, actual)
	}
	decodeResponse[api.ErrorResponse](t, sendRequest(s.address, "/metrics", ""), http.StatusNotFound)
}

func TestServesHTTPSWithCertificateFiles(t *testing.T) {
	certificateOwner := httptest.NewTLSServer(http.NotFoundHandler())
	defer certificateOwner.Close()
	certificate := certificateOwner.TLS.Certificates[0]
	key, err := x509.MarshalPKCS8PrivateKey(certificate.PrivateKey)
	if err != nil {
		t.Fatal(err)
	}
	pemFile := filepath.Join(t.TempDir(), "server.pem")
	content := append(pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificate.Certificate[0]}),
		pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: key})...)
	if err := os.WriteFile(pemFile, content, 0o600); err != nil {
		t.Fatal(err)
	}

	s := launchServer(t, postgrestest.ReserveDatabaseURL(t), "TLS_CERT_FILE="+pemFile, "TLS_KEY_FILE="+pemFile)

	waitUntil(t, "/healthz answers 200 over TLS", func() bool {
		actual, err := certificateOwner.Client().Get("https://" + s.address + "/healthz")
		return err == nil && actual.Body.Close() == nil && actual.StatusCode == http.StatusOK
	})
}
