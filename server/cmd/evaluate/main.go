// Command evaluate measures the quality and speed of a running server over HTTP. See docs/translation-figures.md.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"time"
)

const usage = `usage: evaluate COMMAND [flags]

  chrf        score translations of -sentences, or the lines of -output, against the references
  throughput  sentences a second, with one sentence and with 5,000 characters a request
  latency     a short sentence's p50 and p99, idle and beside long texts, and the time for 5,000 characters
  numbers     check that generated prices, times, doses and phone numbers keep their values
  protected   check that generated URLs, addresses, mentions, hashtags and emoji arrive byte for byte
  overload    send ten times the server's capacity, and count the statuses

Start the server with a RATE_LIMIT_PER_MINUTE that these requests do not reach.

flags:
`

// options holds the flags of all commands.
type options struct {
	serverURL     string
	source        string
	sentencesPath string
	outputPath    string
	metricsURL    string
	count         int
	seed          uint64
	concurrency   int
	duration      time.Duration
	isVerbose     bool
}

var commands = map[string]func(context.Context, options) error{
	"chrf":       runChrF,
	"throughput": runThroughput,
	"latency":    runLatency,
	"numbers":    runNumbers,
	"protected":  runProtected,
	"overload":   runOverload,
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt)
	err := runCommand(ctx, os.Args[1:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "evaluate:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string) error {
	var opts options
	flags := flag.NewFlagSet("evaluate", flag.ExitOnError)
	flags.StringVar(&opts.serverURL, "server", "http://127.0.0.1:8080", "address of the server")
	flags.StringVar(&opts.source, "source", "en", "source language of -sentences: en or fa")
	flags.StringVar(&opts.sentencesPath, "sentences", "", "TSV file with a header row and the columns en and fa")
	flags.StringVar(&opts.outputPath, "output", "", "chrf: file of another system's translations, one a line")
	flags.StringVar(&opts.metricsURL, "metrics", "", "overload: address of the server's metrics page, to report its memory")
	flags.IntVar(&opts.count, "count", 1000, "numbers, protected, latency: count of sentences")
	flags.Uint64Var(&opts.seed, "seed", 1, "numbers, protected: seed of the generator")
	flags.IntVar(&opts.concurrency, "concurrency", 1, "throughput: requests in flight")
	flags.DurationVar(&opts.duration, "duration", time.Minute, "overload: length of the run")
	flags.BoolVar(&opts.isVerbose, "verbose", false, "chrf, numbers, protected: print every translation")
	flags.Usage = func() {
		fmt.Fprint(os.Stderr, usage)
		flags.PrintDefaults()
	}
	if len(arguments) == 0 || commands[arguments[0]] == nil {
		flags.Usage()
		return errors.New("the first argument must be a command")
	}
	if err := flags.Parse(arguments[1:]); err != nil {
		return err
	}
	if targetLanguages[opts.source] == "" {
		return fmt.Errorf("-source is %q; expected en or fa", opts.source)
	}
	if opts.count < 1 || opts.concurrency < 1 {
		return errors.New("-count and -concurrency must be positive")
	}
	return commands[arguments[0]](ctx, opts)
}
