package postgres

import (
	"cmp"
	"context"
	"embed"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"
)

//go:embed migrations/*.sql
var migrationFiles embed.FS

// PrepareSchema creates the database if it does not exist, and applies the pending migrations.
func (s *Store) PrepareSchema(ctx context.Context) error {
	err := s.pool.Ping(ctx)
	if hasErrorCode(err, pgerrcode.InvalidCatalogName) {
		err = s.createDatabase(ctx)
	}
	if err != nil {
		return fmt.Errorf("PostgreSQL at DATABASE_URL is not usable: %w", err)
	}
	if err := s.applyMigrations(); err != nil {
		return fmt.Errorf("migrate: %w", err)
	}
	return nil
}

func (s *Store) createDatabase(ctx context.Context) error {
	config := s.pool.Config().ConnConfig
	name := pgx.Identifier{cmp.Or(config.Database, config.User)}.Sanitize()
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	// The C locale is the only one that exists on every server and allows UTF-8 whatever the default encoding is.
	_, err = connection.Exec(ctx, "CREATE DATABASE "+name+" TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'")
	if hasErrorCode(err, pgerrcode.DuplicateDatabase) || hasErrorCode(err, pgerrcode.UniqueViolation) {
		return nil // A concurrent import created it.
	}
	return err
}

func (s *Store) applyMigrations() error {
	source, err := iofs.New(migrationFiles, "migrations")
	if err != nil {
		return err
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDBFromPool(s.pool), &migratepgx.Config{})
	if err != nil {
		return err
	}
	defer driver.Close()
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return err
	}
	if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}

func hasErrorCode(err error, code string) bool {
	pgError, isPgError := errors.AsType[*pgconn.PgError](err)
	return isPgError && pgError.Code == code
}
