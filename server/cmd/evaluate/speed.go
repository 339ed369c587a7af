package main

import (
	"context"
	"fmt"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	// minMeasurementTime makes a measurement repeat its texts until it is long enough to be stable.
	minMeasurementTime = 2 * time.Second
	// longTextClientCount is the count of clients that send long texts beside the short sentences.
	longTextClientCount = 2
	// shortRequestInterval keeps the short sentences from being the server's main load.
	shortRequestInterval = 3 * time.Millisecond
)

// shortSentences are in no phrase table, so they reach the engine.
var shortSentences = map[string]string{
	"en": "My brother is waiting outside the museum.",
	"fa": "برادرم بیرون موزه منتظر است.",
}

func runThroughput(ctx context.Context, opts options) error {
	sentences, err := readColumn(opts.sentencesPath, opts.source)
	if err != nil {
		return err
	}
	single, err := measurePassRate(ctx, opts, sentences)
	if err != nil {
		return err
	}
	packed, err := measurePassRate(ctx, opts, packSentences(sentences))
	if err != nil {
		return err
	}
	fmt.Printf("one sentence a request: %.1f sentences/s\n", single*float64(len(sentences)))
	fmt.Printf("5,000 characters a request: %.1f sentences/s\n", packed*float64(len(sentences)))
	return nil
}

// measurePassRate returns how many times a second the server translates all of texts, one text a request.
func measurePassRate(ctx context.Context, opts options, texts []string) (float64, error) {
	// The first request opens the connection and loads the model's pages.
	if _, err := translateText(ctx, opts.serverURL, opts.source, texts[0]); err != nil {
		return 0, err
	}
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(opts.concurrency)
	startTime, passCount := time.Now(), 0
	for ; time.Since(startTime) < minMeasurementTime && ctx.Err() == nil; passCount++ {
		for _, text := range texts {
			group.Go(func() error {
				_, err := translateText(ctx, opts.serverURL, opts.source, text)
				return err
			})
		}
	}
	err := group.Wait()
	return float64(passCount) / time.Since(startTime).Seconds(), err
}

func runLatency(ctx context.Context, opts options) error {
	sentences, err := readColumn(opts.sentencesPath, opts.source)
	if err != nil {
		return err
	}
	longText, shortText := packSentences(sentences)[0], shortSentences[opts.source]
	if err := reportLatency(ctx, opts, "5,000 characters, idle", longText, 1+opts.count/100); err != nil {
		return err
	}
	if err := reportLatency(ctx, opts, "short sentence, idle", shortText, opts.count); err != nil {
		return err
	}

	loadCtx, stopLoad := context.WithCancel(ctx)
	defer stopLoad()
	var load errgroup.Group
	for range longTextClientCount {
		load.Go(func() error {
			for loadCtx.Err() == nil {
				if _, err := translateText(loadCtx, opts.serverURL, opts.source, longText); err != nil && loadCtx.Err() == nil {
					return err
				}
			}
			return nil
		})
	}
	if err := reportLatency(ctx, opts, "short sentence, beside long texts", shortText, opts.count); err != nil {
		return err
	}
	stopLoad()
	return load.Wait()
}

func reportLatency(ctx context.Context, opts options, label, text string, count int) error {
	latencies := make([]time.Duration, count)
	for index := range latencies {
		time.Sleep(shortRequestInterval)
		startTime := time.Now()
		if _, err := translateText(ctx, opts.serverURL, opts.source, text); err != nil {
			return err
		}
		latencies[index] = time.Since(startTime)
	}
	fmt.Printf("%s: %s\n", label, formatPercentiles(latencies))
	return nil
}

func formatPercentiles(latencies []time.Duration) string {
	slices.Sort(latencies)
	getMilliseconds := func(percentile int) float64 {
		return latencies[(len(latencies)*percentile+99)/100-1].Seconds() * 1000
	}
	return fmt.Sprintf("p50 %.1f ms, p99 %.1f ms (%d requests)", getMilliseconds(50), getMilliseconds(99), len(latencies))
}
