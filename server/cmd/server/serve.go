package main

import (
	"context"
	"crypto/tls"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"hamzaban.app/server/internal/api"
)

const shutdownTimeout = api.RequestTimeout + time.Second

func newHTTPServer(address string, handler http.Handler, logger *slog.Logger) *http.Server {
	return &http.Server{
		Addr:              address,
		Handler:           handler,
		ReadHeaderTimeout: 5 * time.Second,
		ReadTimeout:       30 * time.Second,
		WriteTimeout:      time.Minute,
		// A proxy should close an idle connection first, and most do so after 60 s.
		IdleTimeout:    2 * time.Minute,
		MaxHeaderBytes: 32 << 10,
		// These messages, such as a failed TLS handshake, hold the client's address.
		ErrorLog: slog.NewLogLogger(logger.Handler(), slog.LevelDebug),
	}
}

// serve runs server until ctx ends, and then lets the requests in flight finish. It uses TLS if certFile is not empty.
func serve(ctx context.Context, server *http.Server, certFile, keyFile string, logger *slog.Logger) error {
	serveListener := server.Serve
	if certFile != "" {
		certificate, err := tls.LoadX509KeyPair(certFile, keyFile)
		if err != nil {
			return fmt.Errorf("load TLS_CERT_FILE and TLS_KEY_FILE: %w", err)
		}
		server.TLSConfig = &tls.Config{Certificates: []tls.Certificate{certificate}, MinVersion: tls.VersionTLS12}
		serveListener = func(listener net.Listener) error { return server.ServeTLS(listener, "", "") }
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", server.Addr)
	if err != nil {
		return err
	}
	logger.Info("listening", "address", listener.Addr().String(), "tls", certFile != "")

	serveErrors := make(chan error, 1)
	go func() { serveErrors <- serveListener(listener) }()
	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
	}
	logger.Info("shutting down")
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return server.Shutdown(shutdownContext)
}
