// Package postgres stores the dictionaries and the phrase table.
package postgres

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"hamzaban.app/server/internal/dictionary"
	"hamzaban.app/server/internal/translation"
)

// queryTimeout turns an unresponsive database into an error well before the app's own timeout.
const queryTimeout = 3 * time.Second

// Store runs queries on a connection pool.
type Store struct {
	pool *pgxpool.Pool
}

// Open returns a Store for databaseURL. It connects on first use, so it succeeds while PostgreSQL is down.
func Open(ctx context.Context, databaseURL string) (*Store, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if config.ConnConfig.ConnectTimeout == 0 {
		config.ConnConfig.ConnectTimeout = queryTimeout
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	return &Store{pool: pool}, nil
}

// Close closes all connections.
func (s *Store) Close() {
	s.pool.Close()
}

// FindRecords implements dictionary.Store.
//
// The subquery around the array hides its length from the planner, which then keeps one plan. Planning each call takes
// longer than running it.
func (s *Store) FindRecords(ctx context.Context, language dictionary.Language, keys []string, formKey string) ([]dictionary.Match, error) {
	const query = `
		SELECT source, frequency, entry, part_of_speech
		FROM (
			SELECT unnest((SELECT $2::text[])), ''
			UNION
			SELECT lemma_key, part_of_speech FROM dictionary_inflections WHERE form_key = $3 AND language = $1
		) AS keys (lookup_key, part_of_speech)
		JOIN dictionary_records USING (lookup_key)
		WHERE language = $1
		ORDER BY position`
	return queryRows(ctx, s.pool, func(row pgx.CollectableRow) (dictionary.Match, error) {
		match := dictionary.Match{Record: dictionary.Record{Language: language}}
		err := row.Scan(&match.Source, &match.Frequency, &match.Entry, &match.InflectedAs)
		return match, err
	}, query, language, keys, formKey)
}

// FindSpellings implements dictionary.Store.
func (s *Store) FindSpellings(ctx context.Context, language dictionary.Language, keys []string, soundKey string) ([]dictionary.Spelling, error) {
	const query = `
		SELECT (array_agg(headword ORDER BY frequency DESC))[1], sum(frequency)
		FROM dictionary_records
		WHERE (lookup_key = ANY((SELECT $2::text[])::text[]) OR sound_key = $3) AND language = $1
		GROUP BY lookup_key`
	return queryRows(ctx, s.pool, pgx.RowToStructByPos[dictionary.Spelling], query, language, keys, soundKey)
}

// ListPhrases returns the phrase table in the order of its import.
func (s *Store) ListPhrases(ctx context.Context) ([]translation.Phrase, error) {
	const query = `
		SELECT english, written, spoken, variants, match, note_english, note_persian
		FROM phrases
		ORDER BY dataset, position`
	return queryRows(ctx, s.pool, pgx.RowToStructByPos[translation.Phrase], query)
}

func queryRows[T any](ctx context.Context, pool *pgxpool.Pool, scanRow pgx.RowToFunc[T], query string, arguments ...any) ([]T, error) {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	rows, err := pool.Query(ctx, query, arguments...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, scanRow)
}
