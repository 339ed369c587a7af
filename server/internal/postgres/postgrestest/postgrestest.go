// Package postgrestest gives each test a database of its own on the PostgreSQL server at DATABASE_URL.
package postgrestest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"

	"hamzaban.app/server/internal/postgres"
)

const defaultServerURL = "postgres://127.0.0.1:5432/postgres?sslmode=disable"

// ReserveDatabaseURL returns the URL of a database that does not exist yet, and drops that database after the test.
func ReserveDatabaseURL(tb testing.TB) string {
	tb.Helper()
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL))
	if err != nil {
		tb.Fatalf("DATABASE_URL is not a URL: %v", err)
	}
	ctx := context.WithoutCancel(tb.Context())
	serverURL.Path = "/postgres"
	connection, err := pgx.Connect(ctx, serverURL.String())
	if err != nil {
		tb.Fatalf("this test needs PostgreSQL at DATABASE_URL: %v", err)
	}
	name := "hamzaban_test_" + strings.ToLower(rand.Text())
	tb.Cleanup(func() {
		defer connection.Close(ctx)
		if _, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+name+" WITH (FORCE)"); err != nil {
			tb.Errorf("drop database %s: %v", name, err)
		}
	})
	serverURL.Path = "/" + name
	return serverURL.String()
}

// OpenStore returns a Store on a new, migrated database.
func OpenStore(tb testing.TB) *postgres.Store {
	tb.Helper()
	store, err := postgres.Open(tb.Context(), ReserveDatabaseURL(tb))
	if err != nil {
		tb.Fatal(err)
	}
	tb.Cleanup(store.Close)
	if err := store.PrepareSchema(tb.Context()); err != nil {
		tb.Fatal(err)
	}
	return store
}
